import * as Speech from 'expo-speech';
import { createTaskQueue } from '@/lib/taskQueue';

/** A browser with no voices never answers, while Android's speech engine can be slow to start. */
const SEARCH_MS = 2500;

export interface Phrase {
  words: string;
  volume: number;
  /** Asked at the last moment, as finding the voice and ending the last phrase take time. */
  isWanted(): boolean;
  onStart(): void;
  onEnd(error?: Error): void;
}

/** A browser marks the voices that need a server. Android only has it in their names. */
const isOnDevice = (voice: Speech.Voice): boolean =>
  'localService' in voice ? voice.localService === true : !voice.identifier.endsWith('network');

/** Speaks one phrase at a time, and only with a voice that is on the device. */
export class Voice {
  private found: Speech.Voice | undefined;
  private search: Promise<unknown> | undefined;
  private current: Phrase | null = null;
  private readonly enqueue = createTaskQueue();

  constructor(private readonly onSearched: (hasVoice: boolean) => void) {}

  /** A voice that turns up after the search has been given up is still taken. */
  prepare(): void {
    this.search ??= Promise.race([
      Speech.getAvailableVoicesAsync().then((voices) => {
        const usable = voices.filter((voice) => voice.language.startsWith('en') && isOnDevice(voice));
        this.found = usable.find((voice) => 'isDefault' in voice && voice.isDefault) ?? usable[0];
        if (this.found) this.onSearched(true);
      }),
      new Promise((resolve) => setTimeout(resolve, SEARCH_MS)),
    ])
      // A device whose speech engine fails has no voice, which the trainee is told.
      .catch(() => undefined)
      .then(() => this.found ?? this.onSearched(false));
  }

  /** Cuts off the phrase before it. Resolves to false if there is no voice to say it. */
  say(phrase: Phrase): Promise<boolean> {
    this.prepare();
    return this.enqueue(async () => {
      await this.search;
      if (!this.found) return false;
      await this.cutOff();
      if (phrase.isWanted()) this.speak(phrase, this.found);
      return true;
    });
  }

  stop(): Promise<void> {
    return this.enqueue(() => this.cutOff());
  }

  private async cutOff(): Promise<void> {
    if (!this.current) return;
    this.current = null;
    await Speech.stop();
  }

  private speak(phrase: Phrase, voice: Speech.Voice): void {
    // A browser reports a phrase that was cut off as an error, so only the current one is listened to.
    const end = (error?: Error): void => {
      if (this.current !== phrase) return;
      this.current = null;
      phrase.onEnd(error);
    };
    this.current = phrase;
    Speech.speak(phrase.words, {
      language: 'en',
      // A phone's own choice is the best of its voices. A browser's may be a server.
      voice: 'localService' in voice ? voice.identifier : undefined,
      volume: phrase.volume,
      onStart: phrase.onStart,
      onDone: () => end(),
      onStopped: () => end(),
      onError: end,
    });
  }
}
