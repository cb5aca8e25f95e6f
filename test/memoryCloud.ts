import type { CloudBackup } from '@/types/cloudLink';

/** A `CloudBackup` in memory, which can be set to fail or to be slow. */
export class MemoryCloud implements CloudBackup {
  files = new Map<string, { json: string; modifiedAt: string }>();
  failure: Error | null = null;
  delayMs = 0;

  private async reach() {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.failure) throw this.failure;
  }

  list = async () => {
    await this.reach();
    return [...this.files].map(([name, { modifiedAt }]) => ({ name, modifiedAt })).reverse();
  };

  upload = async (name: string, json: string) => {
    await this.reach();
    this.files.set(name, { json, modifiedAt: new Date().toISOString() });
  };

  download = async (name: string) => {
    await this.reach();
    return Buffer.from(this.files.get(name)!.json);
  };
}
