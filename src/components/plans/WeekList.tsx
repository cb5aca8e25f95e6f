import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { focuses } from '@/data/focuses';
import type { MarkedDay } from '@/training/coach/dayMarks';
import { targetsText, timingText } from '@/training/fitting/planWording';
import { Card, Hairline } from '../ui/Card';
import { Section } from '../ui/Section';
import { SetPills } from '../ui/SetPills';
import { Text } from '../ui/Text';
import { Tag } from './Tag';

function DayRow({ day, status, isRepeated, explains }: MarkedDay & { explains: boolean }): ReactElement {
  // Pills name the movements, and make the next day stand out.
  const hasPills = day.movements !== undefined || status === 'next';
  return (
    <View role="listitem" className="gap-1.5">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text variant="label" tone={status === 'done' ? 'second' : 'strong'} className="grow">
          {day.focus ? `Day ${day.day} · ${focuses[day.focus].name}` : `Day ${day.day}`}
        </Text>
        {isRepeated && (
          <Tag icon="repeat" tone={status === 'next' ? 'caution' : 'quiet'}>
            {status === 'done' ? 'Repeated' : 'Repeat'}
          </Tag>
        )}
        {status === 'done' && (
          <Tag icon="check" tone="passed">
            Done
          </Tag>
        )}
        {status === 'skipped' && (
          <Tag icon="minus" tone="quiet">
            Not trained
          </Tag>
        )}
        {status === 'next' && (
          <Tag icon="arrow-right" tone="strong">
            Next
          </Tag>
        )}
      </View>
      {explains && day.focus && (
        <Text variant="small" tone="second">
          {focuses[day.focus].purpose}
        </Text>
      )}
      {hasPills && <SetPills day={day} />}
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        {!hasPills && (
          <Text variant="figure" tone={status === 'done' ? 'quiet' : 'strong'} className="shrink">
            {targetsText(day)}
          </Text>
        )}
        <Text variant="small" tone="quiet" className="shrink">
          {timingText(day)}
        </Text>
      </View>
    </View>
  );
}

/** Days in training order, a card for each week. Each kind of day is explained once, and again when it is next. */
export function WeekList({ days }: { days: MarkedDay[] }): ReactElement {
  const weeks = [...new Set(days.map(({ day }) => day.week))];
  const isFirstOfKind = (marked: MarkedDay): boolean =>
    days.find(({ day }) => day.focus === marked.day.focus) === marked;
  return (
    <>
      {weeks.map((week) => (
        <Section key={week} label={`Week ${week}`}>
          <Card role="list" aria-label={`Week ${week}`}>
            {days
              .filter(({ day }) => day.week === week)
              .map((marked, index) => (
                <Fragment key={marked.day.day}>
                  {index > 0 && <Hairline />}
                  <DayRow {...marked} explains={marked.status === 'next' || isFirstOfKind(marked)} />
                </Fragment>
              ))}
          </Card>
        </Section>
      ))}
    </>
  );
}
