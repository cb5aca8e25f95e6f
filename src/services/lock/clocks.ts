import type { Clocks } from '@/lib/lockout';

export const readClocks = (): Clocks => ({ wall: Date.now(), steady: performance.now() });
