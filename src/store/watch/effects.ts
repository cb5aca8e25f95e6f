import type { Effects } from '../types';

export const watchEffects: Effects = () => undefined;
