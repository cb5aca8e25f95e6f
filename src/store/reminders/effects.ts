import type { Effects } from '../types';

export const reminderEffects: Effects = () => undefined;
