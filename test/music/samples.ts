import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// Generated tones in the shapes that real collections have. A browser test imports all of `files`.
// Those in `containers` are only for measuring, whole and cut off.

export const samplePath = (name: string) => join(__dirname, 'files', name);
export const sample = (name: string) =>
  readFileSync(existsSync(samplePath(name)) ? samplePath(name) : join(__dirname, 'containers', name));
