import type { Effects } from '../types';

export const cueEffects: Effects = () => undefined;
