import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { bandText, targetsText } from '@/training/fitting/planWording';
import type { Level, Plan, PlanDay } from '@/types/plan';
import { Card, Hairline } from '../ui/Card';
import { LinkRow } from '../ui/Rows';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Tag } from './Tag';

interface Props {
  level: Level;
  plan: Plan;
  /** Set for the active plan. */
  nextDay: PlanDay | null;
  isSuggested: boolean;
  onActivate: () => void;
}

function startText([first]: PlanDay[]): string {
  if (first && !first.movements) return `Starts at ${targetsText(first, ', ')}`;
  return first?.movements?.includes('pullup')
    ? 'Starts with strict and assisted sets'
    : 'Starts with easier movements';
}

export function LevelCard({ level, plan, nextDay, isSuggested, onActivate }: Props): ReactElement {
  const open = (): void => router.push(`/plan/${level}`);
  return (
    <Card role="group" aria-label={plan.name} className={nextDay ? 'border-strong' : ''}>
      <Touchable
        role="button"
        onPress={nextDay ? open : onActivate}
        className="flex-row flex-wrap items-center gap-3 active:opacity-60"
      >
        <View className="max-w-full grow basis-[9rem] gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="heading" role="none" aria-level={undefined}>
              {plan.name}
            </Text>
            {isSuggested && !nextDay && (
              <Tag icon="star" tone="second">
                Suits you
              </Tag>
            )}
          </View>
          <Text variant="small" tone="second">{`For a max of ${bandText(level)}`}</Text>
          <Text variant="small" tone="quiet">
            {nextDay ? `Week ${nextDay.week}, day ${nextDay.day} is next` : startText(plan.days)}
          </Text>
        </View>
        {nextDay ? (
          <Tag icon="check-circle" tone="passed">
            Active
          </Tag>
        ) : (
          <Text variant="smallLabel" className="rounded-full bg-well px-3 py-2">
            Activate
          </Text>
        )}
      </Touchable>
      <Hairline />
      <View className="-my-2">
        <LinkRow label={`See all ${plan.days.length} days`} onPress={open} />
      </View>
    </Card>
  );
}
