import type { ReactElement } from 'react';
import { usePlanActivation } from '@/hooks/usePlanActivation';
import { useAppSelector } from '@/hooks/useStore';
import { selectFittingMax, selectLevelPlans } from '@/store/coach/selectors';
import { selectActivePlan } from '@/store/selectors';
import { levelFor } from '@/training/maxes';
import { levelSchema } from '@/types/plan';
import { CustomPlanSection } from '../customPlans/CustomPlanSection';
import { FirstPullUpSteps } from '../ladder/FirstPullUpSteps';
import { Header } from '../ui/Header';
import { Page } from '../ui/Page';
import { Section } from '../ui/Section';
import { AdjustingSwitch } from './AdjustingSwitch';
import { LevelCard } from './LevelCard';
import { RoadCard } from './RoadCard';

export function PlansScreen(): ReactElement {
  const plans = useAppSelector(selectLevelPlans);
  const active = useAppSelector(selectActivePlan);
  const max = useAppSelector(selectFittingMax);
  const { askToActivate } = usePlanActivation();
  return (
    <Page inTabs>
      <Header eyebrow="Six weeks, three days a week" title="Plans" />
      <FirstPullUpSteps isWhole />
      <RoadCard />
      <Section label="Built-in plans">
        {levelSchema.options.map((level) => (
          <LevelCard
            key={level}
            level={level}
            plan={plans[level]}
            nextDay={active?.plan.level === level ? active.day : null}
            isSuggested={level === levelFor(max)}
            onActivate={() => void askToActivate(plans[level])}
          />
        ))}
        <AdjustingSwitch />
      </Section>
      <CustomPlanSection />
    </Page>
  );
}
