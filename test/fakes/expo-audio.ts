// The phone's audio system, with the habits of iOS and Android that the app has to allow for.
// Players run on the clock and report from `reportAudio`, which goes on while JavaScript timers are frozen.
import { AppState, Platform } from 'react-native';
import { File } from './expo-file-system';

const isAndroid = Platform.OS === 'android';
const CLIP_SECONDS = { count_in: 4.6, rest_end: 1.1, hush: 7, tick: 0.3, set_over: 0.9 };

const fresh = () => ({
  mode: { interruptionMode: 'mixWithOthers', shouldPlayInBackground: false, playsInSilentMode: false },
  players: new Set<Player>(),
  lockScreen: null as { owner: Player; metadata: any; options: any } | null,
  /** iOS keeps its session until a plain player stops with nothing else playing. */
  hasSession: false,
  /** What another app's music is doing. */
  otherApp: 'playing' as 'playing' | 'dipped' | 'stopped',
  /** Once its focus is taken for good, the other app does not start again. */
  otherAppHasQuit: false,
  /** Each file or clip that began to play, in order. */
  heard: [] as string[],
  /** Makes every cue clip fail to start. */
  refusesClips: false,
  /** How long a player takes from `play` to sounding. */
  startLagMs: 0,
  /** How long a new clip player takes to load, which its first seek waits for. */
  clipLoadMs: 0,
  /** A clip that is loaded meanwhile fails, and never plays until it is loaded again. */
  failsClipLoads: false,
});

export const sound = fresh();
beforeEach(() => void Object.assign(sound, fresh()));

const isExclusive = () => sound.mode.interruptionMode.startsWith('doNotMix');
const playing = () => [...sound.players].filter((player) => player.playing);
export const playingQueues = () => playing().filter((player) => player instanceof Playlist);

export const holdsAudio = () => (isAndroid ? playing().length > 0 : sound.hasSession);

function updateOtherApp() {
  sound.otherAppHasQuit ||= holdsAudio() && sound.mode.interruptionMode === 'doNotMixPersistent';
  const effect = { doNotMix: 'stopped', duckOthers: 'dipped' }[sound.mode.interruptionMode];
  sound.otherApp = sound.otherAppHasQuit ? 'stopped' : (holdsAudio() && (effect as any)) || 'playing';
}

/** Null unless the file is a WAV with a sound format. */
function lengthOf(uri: string): number | null {
  if (uri in CLIP_SECONDS) return CLIP_SECONDS[uri];
  const file = new File(uri);
  if (!file.exists || file.size < 44) return null;
  const header = Buffer.from(file.open().readBytesSync(44));
  return header.toString('latin1', 8, 12) === 'WAVE' && header.readUInt16LE(20) === 1
    ? (file.size - 44) / header.readUInt32LE(28)
    : null;
}

abstract class Player {
  abstract eventName: string;
  volume = 1;
  playing = false;
  currentIndex = 0;
  loop: unknown = 'none';
  wasInterrupted = false;
  protected position = 0;
  protected isDead = false;
  private since = Date.now();
  private reportedAt = 0;
  private listeners = new Set<(status) => void>();

  constructor(
    public uris: string[],
    private interval = 500,
  ) {
    sound.players.add(this);
  }

  get duration() {
    return lengthOf(this.uris[this.currentIndex]) ?? 0;
  }
  get isLoaded() {
    return !this.isDead && this.duration > 0;
  }
  get currentTime() {
    return Math.min(
      this.duration,
      this.position + (this.playing ? Math.max(0, Date.now() - this.since) / 1000 : 0),
    );
  }
  get currentStatus() {
    if (!sound.players.has(this)) throw new Error('Cannot use a shared object that was already released');
    const { currentIndex, currentTime, duration, isLoaded, loop, playing, volume } = this;
    return { currentIndex, currentTime, duration, isLoaded, loop, playing, volume, isBuffering: false };
  }

  addListener(name, listener) {
    if (name === this.eventName) this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  /** Events cross from native code, so they arrive after the call that caused them. */
  protected emit(extra = {}) {
    const status = { ...this.currentStatus, didJustFinish: false, ...extra };
    this.reportedAt = Date.now();
    void Promise.resolve().then(() => this.listeners.forEach((listener) => listener(status)));
  }

  protected moveTo(seconds: number, isPlaying = this.playing) {
    [this.position, this.since, this.playing] = [seconds, Date.now(), isPlaying];
    updateOtherApp();
  }

  protected abstract reachEnd(): void;

  protected begin() {
    sound.heard.push(this.uris[this.currentIndex]);
  }

  play() {
    if (this.playing || this.isDead) return;
    sound.hasSession = true;
    this.moveTo(this.currentTime, true);
    this.since += sound.startLagMs;
    this.begin();
    this.emit();
  }

  pause() {
    // iOS resumes whatever a call stopped, even if the app has paused it since.
    if (isAndroid) this.wasInterrupted = false;
    if (!this.playing) return;
    this.moveTo(this.currentTime, false);
    this.emit();
  }

  async seekTo(seconds) {
    this.moveTo(seconds);
    this.emit();
  }

  report() {
    if (!this.playing) return;
    const isHidden = AppState.currentState === 'background';
    const hasService = !isAndroid || sound.lockScreen !== null || this instanceof ClipPlayer;
    if (isHidden && !(sound.mode.shouldPlayInBackground && hasService)) this.pause();
    else if (this.currentTime >= this.duration) this.reachEnd();
    else if (Date.now() - this.reportedAt >= this.interval) this.emit();
  }

  release() {
    this.moveTo(0, false);
    sound.players.delete(this);
  }
}

class ClipPlayer extends Player {
  eventName = 'playbackStatusUpdate';
  private loadedAt = 0;

  constructor(uri, interval) {
    super([uri], interval);
    this.replace({ uri });
  }

  replace({ uri }) {
    [this.uris, this.isDead, this.loadedAt] = [[uri], sound.failsClipLoads, Date.now() + sound.clipLoadMs];
    void Promise.resolve().then(() => this.emit({ error: this.isLoaded ? null : 'Source error' }));
  }

  async seekTo(seconds) {
    const waitMs = Math.min(sound.clipLoadMs, this.loadedAt - Date.now());
    if (waitMs > 0) await new Promise((resolve) => setTimeout(resolve, waitMs));
    this.moveTo(seconds);
    this.emit();
  }

  protected emit(extra = {}) {
    if (sound.players.has(this)) super.emit(extra);
  }

  play() {
    if (!sound.refusesClips) super.play();
  }

  pause() {
    super.pause();
    if (playing().length === 0) sound.hasSession = false;
    updateOtherApp();
  }

  protected reachEnd() {
    this.pause();
    this.emit({ didJustFinish: true });
  }

  remove() {}
}

class Playlist extends Player {
  eventName = 'playlistStatusUpdate';
  /** iOS tells a player on the main thread, a little later, that another has taken the lock screen. */
  believesItHasLockScreen = false;

  report() {
    this.believesItHasLockScreen = sound.lockScreen?.owner === this;
    super.report();
  }

  /** Android stops at a bad file and never plays again. iOS goes on to the next without a word. */
  protected begin() {
    if (this.duration > 0) return super.begin();
    if (!isAndroid && this.currentIndex < this.uris.length - 1) return this.skipTo(this.currentIndex + 1);
    this.isDead = true;
    this.moveTo(0, false);
    this.emit(isAndroid ? { error: { message: 'Source error', code: 2005 } } : {});
  }

  protected reachEnd() {
    if (this.loop === 'single') this.skipTo(this.currentIndex);
    else if (this.currentIndex < this.uris.length - 1) this.next();
    else {
      this.moveTo(this.duration, false);
      this.emit({ didJustFinish: true });
    }
  }

  skipTo(index) {
    if (!(index in this.uris)) return;
    this.currentIndex = index;
    this.moveTo(0);
    if (this.playing) this.begin();
    this.emit();
  }
  next = () => this.skipTo(this.currentIndex + 1);
  previous = () => this.skipTo(this.currentIndex - 1);

  add({ uri }) {
    this.uris.push(uri);
    this.emit();
  }

  remove(index) {
    this.uris.splice(index, 1);
    if (index < this.currentIndex) this.currentIndex -= 1;
    // iOS rebuilds its queue, which restarts the current track.
    if (!isAndroid && index <= this.currentIndex) this.moveTo(0);
    this.emit();
  }

  setActiveForLockScreen(active, metadata, options) {
    if (active && !isExclusive()) throw new Error('Lock screen needs doNotMix');
    this.believesItHasLockScreen = active;
    sound.lockScreen = active ? { owner: this, metadata, options } : null;
  }

  updateLockScreenMetadata(metadata) {
    if (sound.lockScreen?.owner === this) sound.lockScreen.metadata = metadata;
  }

  destroy() {
    if (sound.lockScreen?.owner === this || (!isAndroid && this.believesItHasLockScreen))
      sound.lockScreen = null;
  }
}

const uriOf = ({ uri }) => uri;

export const createAudioPlayer = (source, { updateInterval = 500 } = {}) =>
  new ClipPlayer(uriOf(source), updateInterval);

export const createAudioPlaylist = ({ sources, updateInterval }) =>
  new Playlist(sources.map(uriOf), updateInterval);

/** Omitted fields are reset. */
export async function setAudioModeAsync(mode) {
  const next = { ...fresh().mode, ...mode };
  if (
    !isAndroid &&
    !next.playsInSilentMode &&
    (next.shouldPlayInBackground || next.interruptionMode === 'duckOthers')
  )
    throw new Error('Impossible audio mode');
  sound.mode = next;
  updateOtherApp();
}

export const reportAudio = () => [...sound.players].forEach((player) => player.report());

export const unplugHeadphones = () => playing().forEach((player) => Player.prototype.pause.call(player));

export function startCall() {
  if (!isExclusive()) return;
  for (const player of playing()) {
    player.pause();
    player.wasInterrupted = true;
  }
}

export function endCall() {
  for (const player of sound.players) {
    if (player.wasInterrupted && (isAndroid || isExclusive())) player.play();
    player.wasInterrupted = false;
  }
}

/** The app's process ends, and its players with it. */
export function killAudio() {
  Object.assign(sound, fresh());
}
