import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform, Vibration } from 'react-native';
import { clips, type Clip } from './clips';
import { Deck, type DeckReport, type DeckTrack } from './deck';

const CLIP_REPORT_MS = 60;

/** Time for iOS to close the audio session after a cue. An earlier switch would stop the other app's music. */
const LET_GO_MS = 1000;

/** Everything that makes a sound. The audio mode is app-wide, so music and cues share this one object. */
export class Speaker {
  /** A hidden browser tab keeps its timers. A locked phone does not. */
  readonly keepsTimeWhenHidden = Platform.OS === 'web';
  private purpose: 'music' | 'cue' | null = null;
  private voice: string | undefined;
  private modeSet: Promise<unknown> = Promise.resolve();
  private handBack: ReturnType<typeof setTimeout> | undefined;
  private readonly players = new Map<Clip, AudioPlayer>();
  private readonly listeners = new Set<() => void>();
  private alarm: { at: number; timer: ReturnType<typeof setTimeout> } | null = null;

  /** Pulses come from every player's reports and from `wakeIn`. Cues and volume ramps run on them. */
  onPulse(listener: () => void): void {
    this.listeners.add(listener);
  }

  pulse(): void {
    for (const listener of this.listeners) listener();
  }

  /** Asks for a pulse no later than this. It does not come on a locked phone. */
  wakeIn(delayMs: number): void {
    const now = Date.now();
    if (this.alarm && this.alarm.at > now && this.alarm.at <= now + delayMs) return;
    clearTimeout(this.alarm?.timer);
    const timer = setTimeout(() => {
      this.alarm = null;
      this.pulse();
    }, delayMs);
    this.alarm = { at: now + delayMs, timer };
  }

  /** Music takes the audio from other apps. A cue only dips them. */
  async claim(purpose: 'music' | 'cue'): Promise<void> {
    clearTimeout(this.handBack);
    if (purpose !== this.purpose) {
      this.purpose = purpose;
      // Omitted fields are reset, so all three go each time.
      this.modeSet = Promise.allSettled([this.modeSet]).then(() =>
        setAudioModeAsync({
          playsInSilentMode: true,
          shouldPlayInBackground: true,
          interruptionMode: purpose === 'music' ? 'doNotMix' : 'duckOthers',
        }),
      );
    }
    try {
      await this.modeSet;
    } catch (error) {
      this.purpose = null;
      throw error;
    }
  }

  /** Paused music needs its mode back after a cue, or the lock screen and a call's end cannot resume it. */
  reclaimSoon(onFailure: (error: unknown) => void): void {
    clearTimeout(this.handBack);
    this.handBack = setTimeout(() => this.claim('music').catch(onFailure), LET_GO_MS);
  }

  /** iOS keeps the audio after a playlist pauses, but gives it up when a plain player does. */
  releaseFocus(): void {
    if (Platform.OS === 'ios' && !this.isSounding('hush')) this.prepare('hush').pause();
  }

  openDeck(tracks: DeckTrack[], index: number, onReport: (report: DeckReport) => void): Deck {
    return new Deck(tracks, index, (report) => {
      onReport(report);
      this.pulse();
    });
  }

  /** Loads a clip ahead of its moment. It takes no audio from other apps. */
  prepare(clip: Clip): AudioPlayer {
    const known = this.players.get(clip);
    if (known) return known;
    const player = createAudioPlayer(clips[clip], { updateInterval: CLIP_REPORT_MS });
    player.addListener('playbackStatusUpdate', () => this.pulse());
    this.players.set(clip, player);
    return player;
  }

  /** `isWanted` is asked at the last moment, as seeking takes time. */
  async playClip(clip: Clip, fromSec: number, isWanted: () => boolean): Promise<void> {
    const player = this.prepare(clip);
    await player.seekTo(fromSec, 0, 0);
    if (isWanted()) player.play();
  }

  isSounding(clip: Clip): boolean {
    return this.players.get(clip)?.currentStatus.playing ?? false;
  }

  stopClips(): void {
    for (const player of this.players.values()) player.pause();
  }

  /** Some of a browser's voices speak through a server, so one on the device is chosen where it says which. */
  async findVoice(): Promise<void> {
    const voices = await Speech.getAvailableVoicesAsync();
    this.voice = voices.find(
      (voice) => 'localService' in voice && voice.localService && voice.language.startsWith('en'),
    )?.identifier;
  }

  speak(text: string, { onStart, onEnd }: { onStart: () => void; onEnd: () => void }): void {
    Speech.speak(text, {
      language: 'en',
      voice: this.voice,
      onStart,
      onDone: onEnd,
      onStopped: onEnd,
      onError: onEnd,
    });
  }

  stopSpeaking(): Promise<void> {
    return Speech.stop();
  }

  /** The motor rather than a haptic tap: it must be felt from the floor, and work while locked. */
  vibrate(): void {
    Vibration.vibrate(Platform.OS === 'ios' ? undefined : [0, 250, 120, 250]);
  }
}
