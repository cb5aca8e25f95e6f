import type { Range } from '@/types/limits';

export const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

export const clamp = (value: number, { min, max }: Range): number => Math.min(max, Math.max(min, value));

export const toTenth = (value: number): number => Math.round(value * 10) / 10;
