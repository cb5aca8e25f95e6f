import type { WeeklyAlert } from '@/types/reminder';

// A closed page cannot notify without a push server.

export const canSchedule: boolean = false;

export async function scheduleOnly(_alerts: readonly WeeklyAlert[]): Promise<void> {}

export async function dismissDelivered(): Promise<void> {}
