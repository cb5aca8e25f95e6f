import type { WearLink } from '@modules/wear-link/types';

export type Side = 'phone' | 'watch';
type Item = { path: string; text: string };

/** The Wear Data Layer between one phone and one watch, for Jest and the browser tests alike. */
export class WearDataLayer {
  watchHas: 'nothing' | 'noApp' | 'app';
  /** While true, each write arrives at once. */
  inReach: boolean;
  /** Writes that have not reached the other side. A test may drop, repeat or reorder them. */
  underWay: (Item & { to: Side })[];
  puts: Record<Side, number>;
  /** One for each side, so a restarted app takes the place of the last. */
  listeners: Partial<Record<Side, (item: Item) => void>>;
  /** Each watch has its own item at a path, so those of any other watches are read as well. */
  otherWatchReports: string[];
  private held: Record<Side, Map<string, string>>;

  constructor() {
    this.reset();
  }

  reset(watchHas: WearDataLayer['watchHas'] = 'nothing') {
    Object.assign(this, { watchHas, inReach: true, underWay: [], listeners: {}, otherWatchReports: [] });
    this.puts = { phone: 0, watch: 0 };
    this.held = { phone: new Map(), watch: new Map() };
  }

  /** Like the real one, it says nothing of an item that has not changed. */
  deliver({ to, path, text }: Item & { to: Side }) {
    if (this.held[to].get(path) === text) return;
    this.held[to].set(path, text);
    void Promise.resolve().then(() => this.listeners[to]?.({ path, text }));
  }

  /** It syncs state, so only the last write to each path arrives. */
  comeIntoReach() {
    this.inReach = true;
    new Map(this.underWay.splice(0).map((item) => [item.path, item])).forEach((item) => this.deliver(item));
  }

  linkOf(side: Side): WearLink {
    const connect = () => {
      if (this.watchHas === 'nothing')
        throw new Error('17: API: Wearable.API is not available on this device.');
    };
    return {
      put: async (path, text) => {
        connect();
        if (Buffer.byteLength(text) > 100 * 1024) throw new Error('4003: DATA_ITEM_TOO_LARGE');
        this.puts[side] += 1;
        this.deliver({ to: side, path, text });
        this.underWay.push({ to: side === 'phone' ? 'watch' : 'phone', path, text });
        if (this.inReach) this.comeIntoReach();
      },
      read: async (path) => {
        connect();
        return [this.held[side].get(path) ?? [], path === '/report' ? this.otherWatchReports : []].flat();
      },
      hasDeviceWith: async (capability) => this.watchHas === 'app' && capability === 'pull_up_coach_watch',
      hasDeviceInReach: async () => this.watchHas !== 'nothing' && this.inReach,
      addListener: (_event, listener) => void (this.listeners[side] = listener),
    };
  }
}
