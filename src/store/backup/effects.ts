import type { Effects } from '../types';

export const backupEffects: Effects = () => undefined;
