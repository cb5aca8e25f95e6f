import type { Clocks } from '@/types/clocks';

export const readClocks = (): Clocks => ({ wall: Date.now(), steady: performance.now() });
