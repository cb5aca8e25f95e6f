import type { Effects } from '../types';

export const lockEffects: Effects = () => undefined;
