import { readFileSync } from 'node:fs';
import { join } from 'node:path';

// Generated tones in the shapes that real collections have.

export const samplePath = (name: string) => join(__dirname, 'files', name);
export const sample = (name: string) => readFileSync(samplePath(name));
