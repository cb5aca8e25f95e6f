import type { AudioEngine } from './engine';
import type { OnStatus } from './types';

type Command = (engine: AudioEngine) => void;

/** Keeps the engine and its libraries out of the first download. Commands wait, in order, until it is in. */
export class LazyEngine {
  private engine: AudioEngine | null = null;
  private readonly waiting: Command[] = [];

  async load(onStatus: OnStatus): Promise<void> {
    const { AudioEngine } = await import('./engine');
    if (this.engine) return;
    const engine = new AudioEngine(onStatus);
    // A command can lead to another, which must not overtake those still waiting.
    for (let command = this.waiting.shift(); command; command = this.waiting.shift()) command(engine);
    this.engine = engine;
  }

  run(command: Command): void {
    if (this.engine) command(this.engine);
    else this.waiting.push(command);
  }
}
