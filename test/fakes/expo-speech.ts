// The speech engine. Like the real one, it takes no audio focus and queues what it is asked while speaking.
// `reportSpeech` ends what has been said.
const MS_PER_LETTER = 65;

const fresh = () => ({
  voices: [{ identifier: 'en-gb-x-gba-local', language: 'en-GB' }],
  /** Makes every phrase fail. */
  isBroken: false,
  /** Drops every phrase with no event, as when Android's engine refuses one: expo-speech ignores its answer. */
  dropsPhrases: false,
  /** Every phrase with its start, and whether it had to wait for another. */
  log: [] as { text: string; at: number; volume: number; wasQueued: boolean }[],
  queue: [] as { options: any; endsAt: number }[],
});

export const speech = fresh();
export const spoken: string[] = [];

beforeEach(() => {
  spoken.splice(0);
  Object.assign(speech, fresh());
});

export const getAvailableVoicesAsync = async () => speech.voices;

export function speak(text, options) {
  if (speech.dropsPhrases) return;
  if (speech.isBroken) return void Promise.resolve().then(() => options.onError(new Error()));
  const at = speech.queue.at(-1)?.endsAt ?? Date.now();
  spoken.push(text);
  speech.log.push({ text, at, volume: options.volume, wasQueued: speech.queue.length > 0 });
  speech.queue.push({ options, endsAt: at + 300 + text.length * MS_PER_LETTER });
  void Promise.resolve().then(options.onStart);
}

export async function stop() {
  for (const { options } of speech.queue.splice(0)) void Promise.resolve().then(options.onStopped);
}

export function reportSpeech() {
  if (speech.queue[0]?.endsAt <= Date.now()) speech.queue.shift()!.options.onDone();
}
