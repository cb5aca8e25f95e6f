import { setAudioModeAsync, type InterruptionMode } from 'expo-audio';
import { createTaskQueue } from '@/lib/taskQueue';

const interruptionModes = {
  /** Another app's music stops, and does not start again at a pause or pulled headphones. */
  music: 'doNotMixPersistent',
  /** One track with no queue behind it. Another app's music goes on afterwards. */
  loneTrack: 'doNotMix',
  /** Another app's music only dips. */
  cue: 'duckOthers',
} satisfies Record<string, InterruptionMode>;

export type Purpose = keyof typeof interruptionModes;

/** Time for iOS to close the audio session after a cue. An earlier switch would stop the other app's music. */
const SESSION_CLOSE_MS = 1000;

/** How this app's sound treats that of other apps. It is app-wide, so music and cues share one of these. */
export class AudioMode {
  private purpose: Purpose | null = null;
  private isSet: Promise<void> = Promise.resolve();
  private laterClaim: ReturnType<typeof setTimeout> | undefined;
  private readonly enqueue = createTaskQueue();

  async claim(purpose: Purpose): Promise<void> {
    clearTimeout(this.laterClaim);
    if (purpose !== this.purpose) {
      this.purpose = purpose;
      // Omitted fields are reset, so all three go each time.
      this.isSet = this.enqueue(() =>
        setAudioModeAsync({
          playsInSilentMode: true,
          shouldPlayInBackground: true,
          interruptionMode: interruptionModes[purpose],
        }),
      );
    }
    try {
      await this.isSet;
    } catch (error) {
      this.purpose = null;
      throw error;
    }
  }

  /** Paused music needs its mode back after a cue, or the lock screen and a call's end cannot resume it. */
  claimSoon(purpose: Purpose, onFailure: (error: unknown) => void): void {
    clearTimeout(this.laterClaim);
    this.laterClaim = setTimeout(() => this.claim(purpose).catch(onFailure), SESSION_CLOSE_MS);
  }
}
