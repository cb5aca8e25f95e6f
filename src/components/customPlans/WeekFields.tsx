import type { ReactElement } from 'react';
import { ask, showToast, type Choice } from '@/hooks/overlays';
import { samePosition, type Position } from '@/training/planDay';
import { daysOf, withDay, withWeekCopied, type DayDraft, type PlanDraft } from '@/training/planDraft';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';
import { DayFields } from './DayFields';

interface Props {
  draft: PlanDraft;
  week: number;
  onChange: (draft: PlanDraft) => void;
  onChangeWeek: (week: number) => void;
}

interface Destination {
  label: string;
  isOffered: boolean;
  result: PlanDraft;
}

/** One week at a time, so that a plan of sixty days stays a short page. */
export function WeekFields({ draft, week, onChange, onChangeWeek }: Props): ReactElement {
  const { weeks, daysPerWeek } = draft.size;

  async function copy(source: string, destinations: Destination[]): Promise<void> {
    const offered = destinations.filter(({ isOffered }) => isOffered);
    const choices = offered.map(({ label }): Choice => ({ value: label, label, kind: 'secondary' }));
    const answer = await ask({
      title: `Copy ${source} to`,
      message: 'This replaces the sets and rests there.',
      choices,
    });
    const chosen = offered.find(({ label }) => label === answer);
    if (!chosen) return;
    onChange(chosen.result);
    showToast({ message: `Copied ${source} to ${chosen.label.toLowerCase()}.` });
  }

  const copyDay = (source: Position & DayDraft): Promise<void> =>
    copy(`day ${source.day}`, [
      {
        label: 'Every day this week',
        isOffered: daysPerWeek > 1,
        result: withDay(draft, source, (other) => other.week === week),
      },
      {
        label: `Day ${source.day} of every week`,
        isOffered: weeks > 1,
        result: withDay(draft, source, (other) => other.day === source.day),
      },
      {
        label: 'Every day of the plan',
        isOffered: weeks > 1 && daysPerWeek > 1,
        result: withDay(draft, source, () => true),
      },
    ]);

  const copyWeek = (): Promise<void> =>
    copy(`week ${week}`, [
      { label: `Week ${week + 1}`, isOffered: true, result: withWeekCopied(draft, week, week + 1) },
      { label: 'Every later week', isOffered: week + 1 < weeks, result: withWeekCopied(draft, week, weeks) },
    ]);

  return (
    <Section label={`Week ${week} of ${weeks}`}>
      {weeks > 1 && (
        <Segments
          as="tab"
          label="Week"
          options={Array.from({ length: weeks }, (_, index) => ({
            value: index + 1,
            label: String(index + 1),
          }))}
          value={week}
          onChange={onChangeWeek}
        />
      )}
      <Text variant="small" tone="quiet">
        Enter the reps for each set. The last set is max effort, and its number is the minimum.
      </Text>
      {daysOf(draft)
        .filter((day) => day.week === week)
        .map((day) => (
          <DayFields
            key={day.day}
            day={day}
            onChange={(typed) => onChange(withDay(draft, typed, (other) => samePosition(other, day)))}
            onCopy={weeks * daysPerWeek > 1 ? () => void copyDay(day) : undefined}
          />
        ))}
      {week < weeks && (
        <Button label={`Copy week ${week}`} icon="copy" kind="secondary" onPress={() => void copyWeek()} />
      )}
    </Section>
  );
}
