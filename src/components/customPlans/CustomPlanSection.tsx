import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { countOf } from '@/lib/text';
import { selectCanCreatePlans, selectOwnPlans } from '@/store/customPlans/selectors';
import { selectActivePlan } from '@/store/selectors';
import { Button } from '../ui/Button';
import { Card, Hairline } from '../ui/Card';
import { LinkRow } from '../ui/Rows';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { LOCK_REASON } from './lockReason';

export function CustomPlanSection(): ReactElement {
  const plans = useAppSelector(selectOwnPlans);
  const canCreate = useAppSelector(selectCanCreatePlans);
  const activeId = useAppSelector(selectActivePlan)?.plan.id;
  return (
    <Section label="Your own plans">
      {plans.length > 0 && (
        <Card>
          {plans.map(({ id, name, weeks, daysPerWeek }, index) => (
            <Fragment key={id}>
              {index > 0 && <Hairline />}
              <LinkRow
                label={name}
                detail={`${id === activeId ? 'Active · ' : ''}${countOf(weeks, 'week')} · ${countOf(daysPerWeek, 'day')} a week`}
                onPress={() => router.navigate(`/plan/${encodeURIComponent(id)}`)}
              />
            </Fragment>
          ))}
        </Card>
      )}
      {(!canCreate || plans.length === 0) && (
        <Text variant="small" tone="second">
          {canCreate ? 'Choose your own weeks, sets and rests.' : LOCK_REASON}
        </Text>
      )}
      <Button
        label="New plan"
        icon={canCreate ? 'plus' : 'lock'}
        kind="secondary"
        disabled={!canCreate}
        onPress={() => router.navigate('/plan-editor')}
      />
    </Section>
  );
}
