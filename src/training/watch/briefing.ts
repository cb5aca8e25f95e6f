import { bandNames, movements } from '@/data/movements';
import type { PlanDay } from '@/types/plan';
import type { StoredData } from '@/types/storedData';
import { messageLimits, type Briefing } from '@/types/watchMessages';
import { movementAt } from '../planDay';
import { activePlanOf } from '../enrollments';
import { targetText } from '../sets';
import { dayTitle } from '../wording';

/** One short line: "Row × 5", "Thin band × 4", "Negative × 3 · 5 s", or "Pull-up × 6+" for max effort. */
export function wristSetLabel(day: PlanDay, index: number): string {
  const movement = movementAt(day, index);
  const name = movement === 'band' && day.band ? `${bandNames[day.band]} band` : movements[movement].name;
  const lowering = movement === 'negative' && day.lowerSec ? ` · ${day.lowerSec} s` : '';
  return `${name} × ${targetText(day, index)}${lowering}`;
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
