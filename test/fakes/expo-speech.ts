// The speech engine. Like the real one, it takes no audio focus. `reportSpeech` ends what has been said.
const SPEAKS_FOR_MS = 1500;

export const spoken: string[] = [];
let current: { options: any; endsAt: number } | null = null;

beforeEach(() => {
  spoken.splice(0);
  current = null;
});

export const getAvailableVoicesAsync = async () => [{ identifier: 'voice', language: 'en-GB' }];

export function speak(text, options) {
  spoken.push(text);
  current = { options, endsAt: Date.now() + SPEAKS_FOR_MS };
  void Promise.resolve().then(options.onStart);
}

function finish(callback: 'onDone' | 'onStopped') {
  const ended = current;
  current = null;
  ended?.options[callback]?.();
}

export const stop = async () => void Promise.resolve().then(() => finish('onStopped'));

export function reportSpeech() {
  if (current && current.endsAt <= Date.now()) finish('onDone');
}
