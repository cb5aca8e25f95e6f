import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { leaveScreen } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/useStore';
import { selectCanCreatePlans, selectOwnPlans } from '@/store/customPlans/selectors';
import { selectHasProfile } from '@/store/selectors';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Page } from '../ui/Page';
import { LOCK_REASON } from './lockReason';
import { PlanForm } from './PlanForm';

const refusals = {
  locked: { title: 'Locked', icon: 'lock', message: LOCK_REASON },
  missing: {
    title: 'No such plan',
    icon: 'search',
    message: 'This is not one of your own plans. It may have been deleted.',
  },
} as const;

function Editor({ id }: { id: string | undefined }): ReactElement {
  const plans = useAppSelector(selectOwnPlans);
  const canCreate = useAppSelector(selectCanCreatePlans);
  const hasProfile = useAppSelector(selectHasProfile);
  // Read once, so that a deleted plan stays on show while the screen slides away.
  const [stored] = useState(() => plans.find((plan) => plan.id === id));
  if (id === undefined ? canCreate : stored) return <PlanForm stored={stored} />;

  const { title, icon, message } = refusals[id === undefined ? 'locked' : 'missing'];
  return (
    <Page>
      <Header eyebrow="Your own plan" title={title} onBack={leaveScreen} />
      <EmptyState icon={icon} message={message}>
        {hasProfile && <Button label="See the plans" onPress={() => router.dismissTo('/plans')} />}
      </EmptyState>
    </Page>
  );
}

export function PlanEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <Editor key={id} id={id} />;
}
