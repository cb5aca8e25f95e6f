import type { Effects } from '../types';

export const musicEffects: Effects = () => undefined;
