import { useMemo, type ReactElement } from 'react';
import { usePlanActivation } from '@/hooks/usePlanActivation';
import { useAppSelector } from '@/hooks/useStore';
import { selectCoachBook } from '@/store/coach/selectors';
import { selectLatestMax, selectRound } from '@/store/selectors';
import { planAtLevel } from '@/training/coach/nextRound';
import { levelFor } from '@/training/maxes';
import { levelSchema } from '@/types/plan';
import { CustomPlanSection } from '../customPlans/CustomPlanSection';
import { Masthead } from '../ui/Masthead';
import { Page } from '../ui/Page';
import { Section } from '../ui/Section';
import { LevelCard } from './LevelCard';
import { RoadCard } from './RoadCard';

export function PlansScreen(): ReactElement {
  const book = useAppSelector(selectCoachBook);
  const round = useAppSelector(selectRound);
  const max = useAppSelector(selectLatestMax);
  const { askToActivate } = usePlanActivation();
  const choices = useMemo(
    () => levelSchema.options.map((level) => ({ level, plan: planAtLevel(book, level) })),
    [book],
  );
  return (
    <Page inTabs>
      <Masthead eyebrow="Six weeks, three days a week" title="Plans" />
      <RoadCard />
      <Section label="Built-in plans">
        {choices.map(({ level, plan }) => (
          <LevelCard
            key={level}
            level={level}
            plan={plan}
            nextDay={round?.plan.level === level ? round.day : null}
            isSuggested={level === levelFor(max)}
            onActivate={() => void askToActivate(plan)}
          />
        ))}
      </Section>
      <CustomPlanSection />
    </Page>
  );
}
