import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GOAL_REPS, levels } from '@/data/levels';
import { countOf } from '@/lib/text';
import { unmarked } from '@/training/coach/dayMarks';
import { fitPlan } from '@/training/fitting/fitPlan';
import { contentText, outlookText } from '@/training/fitting/planWording';
import { levelFor } from '@/training/maxes';
import type { Setup } from '@/types/plan';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { LevelChoice, type LevelProps } from './LevelChoice';
import { WeekList } from './WeekList';

function outlookLabel(reps: number): string {
  if (reps === 0) return 'How long to a first pull-up?';
  return reps < GOAL_REPS ? `How long to ${GOAL_REPS}?` : `Beyond ${GOAL_REPS}`;
}

export function LevelStep({ reps, level, setup, onChange }: LevelProps & { setup?: Setup }): ReactElement {
  const firstWeek = fitPlan({ id: level, level, max: reps, setup }).days.filter(({ week }) => week === 1);
  return (
    <View className="gap-6">
      <View className="gap-3">
        <Text tone="second">
          {`With ${countOf(reps, 'rep')}, ${levels[levelFor(reps)].name} suits you.`}
          {level === levelFor(reps) && ` ${contentText(reps)}`}
        </Text>
        <LevelChoice reps={reps} level={level} onChange={onChange} />
      </View>
      <Section label={outlookLabel(reps)}>
        <Text tone="second">{outlookText(reps)}</Text>
      </Section>
      <WeekList days={unmarked(firstWeek)} />
      <Text variant="small" tone="quiet">
        Each figure is a set. On the last, marked +, you do as many as you can.
      </Text>
    </View>
  );
}
