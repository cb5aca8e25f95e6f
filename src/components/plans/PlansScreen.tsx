import { useMemo, type ReactElement } from 'react';
import { usePlanActivation } from '@/hooks/usePlanActivation';
import { useAppSelector } from '@/hooks/useStore';
import { selectCoachBook } from '@/store/coach/selectors';
import { selectLatestMax, selectActivePlan } from '@/store/selectors';
import { planAtLevel } from '@/training/coach/nextRound';
import { levelFor } from '@/training/maxes';
import { levelSchema } from '@/types/plan';
import { CustomPlanSection } from '../customPlans/CustomPlanSection';
import { FirstPullUpSteps } from '../ladder/FirstPullUpSteps';
import { Header } from '../ui/Header';
import { Page } from '../ui/Page';
import { Section } from '../ui/Section';
import { LevelCard } from './LevelCard';
import { RoadCard } from './RoadCard';

export function PlansScreen(): ReactElement {
  const book = useAppSelector(selectCoachBook);
  const active = useAppSelector(selectActivePlan);
  const max = useAppSelector(selectLatestMax);
  const { askToActivate } = usePlanActivation();
  const choices = useMemo(
    () => levelSchema.options.map((level) => ({ level, plan: planAtLevel(book, level) })),
    [book],
  );
  return (
    <Page inTabs>
      <Header eyebrow="Six weeks, three days a week" title="Plans" />
      <FirstPullUpSteps isWhole />
      {max > 0 && <RoadCard />}
      <Section label="Built-in plans">
        {choices.map(({ level, plan }) => (
          <LevelCard
            key={level}
            level={level}
            plan={plan}
            nextDay={active?.plan.level === level ? active.day : null}
            isSuggested={level === levelFor(max)}
            onActivate={() => void askToActivate(plan)}
          />
        ))}
      </Section>
      <CustomPlanSection />
    </Page>
  );
}
