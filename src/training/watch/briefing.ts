import { movements } from '@/data/movements';
import type { PlanDay } from '@/types/plan';
import type { StoredData } from '@/types/storedData';
import { messageLimits, type Briefing } from '@/types/watchMessages';
import { movementAt } from '../planDay';
import { activePlanOf } from '../enrollments';
import { dayTitle } from '../wording';

/** "Pull-up × 5", "Negative × 3 · 5 s", and "Pull-up × 6+" for the max-effort set. */
export function wristSetLabel(day: PlanDay, index: number): string {
  const movement = movementAt(day, index);
  const orMore = index === day.sets.length - 1 ? '+' : '';
  const lowering = movement === 'negative' && day.lowerSec ? ` · ${day.lowerSec} s` : '';
  return `${movements[movement].name} × ${day.sets[index]}${orMore}${lowering}`;
}

/** What the watch needs to know: the coming days, and which of its workouts the phone has. */
export function briefingFrom(data: StoredData): Pick<Briefing, 'storedIds' | 'days'> {
  const storedIds = data.watchLink.receivedIds;
  const active = activePlanOf(data);
  if (!active || !data.profile) return { storedIds, days: [] };

  const { plan, enrollment, dayIndex } = active;
  const { weightKg } = data.profile;
  const days = plan.days.slice(dayIndex, dayIndex + messageLimits.days).map((day) => ({
    assignment: { planId: plan.id, enrollmentId: enrollment.id, weightKg, day },
    title: dayTitle(day),
    setLabels: day.sets.map((_, index) => wristSetLabel(day, index)),
  }));
  return { storedIds, days };
}
