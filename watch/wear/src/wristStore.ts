import type { KeyValue } from '@/db/keyValue';
import { parseJson } from '@/lib/json';
import { createObservable } from '@/lib/observable';
import {
  emptyWrist,
  followClockOnWrist,
  reportFrom,
  takeBriefing,
  wristSchema,
  type Wrist,
} from '@/training/watch/wrist';
import { causeOf } from '@/lib/errors';
import { briefingSchema } from '@/types/watchMessages';
import type { WearLink } from '@modules/wear-link/types';
import type { WorkoutTimer } from '../modules/workout-timer/types';

const KEY = 'wrist';

interface Devices {
  storage: Pick<KeyValue, 'getItem' | 'setItem'>;
  link: WearLink | null;
  timer: WorkoutTimer;
}

const failures = {
  open: 'Could not open your workouts',
  save: 'Not saved',
  timer: 'The timer cannot vibrate',
  read: 'Could not read your plan',
  send: 'Could not sync',
};
type Job = keyof typeof failures;

interface WristView {
  /** Null until storage has been read. */
  wrist: Wrist | null;
  problems: Partial<Record<Job, string>>;
}

/** Holds the watch's state, and keeps storage, the rest timer and the phone in step with it. */
export class WristStore {
  private readonly shown = createObservable<WristView>({ wrist: null, problems: {} });
  readonly getView = this.shown.get;
  readonly subscribe = this.shown.subscribe;

  constructor(private devices: Devices) {
    devices.link?.addListener('onItem', ({ path, text }) => {
      if (path === '/briefing') void this.attempt('read', async () => this.receive(text));
    });
  }

  private get view(): WristView {
    return this.shown.get();
  }

  /** Run it at launch, on coming back into view, and to retry whatever failed. */
  async refresh(): Promise<void> {
    if (!this.view.wrist) await this.attempt('open', () => this.open());
    if (!this.view.wrist) return;
    this.change(followClockOnWrist);
    await this.attempt('read', async () => {
      for (const text of (await this.devices.link?.read('/briefing')) ?? []) this.receive(text);
    });
    this.applyChanges(this.view.wrist, null);
  }

  change(step: (wrist: Wrist, now: number) => Wrist): void {
    const before = this.view.wrist;
    const wrist = before && step(before, Date.now());
    if (!wrist || wrist === before) return;
    this.show({ wrist });
    this.applyChanges(wrist, before);
  }

  private async open(): Promise<void> {
    const { storage } = this.devices;
    const text = await storage.getItem(KEY);
    const stored = text === null ? emptyWrist : wristSchema.safeParse(parseJson(text)).data;
    if (text !== null && !stored) {
      await storage.setItem(`${KEY}-unreadable-${Date.now()}`, text);
      await storage.setItem(KEY, JSON.stringify(emptyWrist));
      throw new Error('they were damaged, and are set aside.');
    }
    if (!this.view.wrist) this.show({ wrist: stored });
  }

  private receive(text: string): void {
    const briefing = briefingSchema.safeParse(parseJson(text)).data;
    if (!briefing) throw new Error('update the app on both watch and phone.');
    this.change((wrist, now) => takeBriefing(wrist, briefing, now));
  }

  /** Saves, then updates the timer and the report if they changed, or always when `before` is null. */
  private applyChanges(wrist: Wrist, before: Wrist | null): void {
    const { storage, link, timer } = this.devices;
    const { workout, queue, briefing } = wrist;
    const now = Date.now();

    void this.attempt('save', () => storage.setItem(KEY, JSON.stringify(wrist)));
    if (workout !== before?.workout) {
      const restMs = Math.max(0, (workout?.rest?.endsAt ?? now) - now);
      void this.attempt('timer', () => (workout ? timer.run(restMs) : timer.stop()));
    }
    if (queue !== before?.queue || briefing !== before.briefing) {
      void this.attempt('send', async () => link?.put('/report', JSON.stringify(reportFrom(wrist, now))));
    }
  }

  private async attempt(job: Job, work: () => Promise<void>): Promise<void> {
    const problem = await work().then(
      () => undefined,
      (error) => `${failures[job]}: ${causeOf(error)}`,
    );
    if (problem !== this.view.problems[job])
      this.show({ problems: { ...this.view.problems, [job]: problem } });
  }

  private show(change: Partial<WristView>): void {
    this.shown.set({ ...this.view, ...change });
  }
}
