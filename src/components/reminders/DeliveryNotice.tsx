import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { AccessAdvice } from '@/services/alerts/types';
import { canSchedule } from '@/services/reminders';
import { askForAlerts } from '@/store/alerts/access';
import { reconcileRequested } from '@/store/reminders/slice';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const adviceByAccess: AccessAdvice = {
  unasked: { message: 'Reminders ring only once you allow notifications.', button: 'Allow notifications' },
  denied: { message: 'Notifications are off, so reminders will not ring.', button: 'Open settings' },
  inexact: {
    message: 'Without “Alarms & reminders”, a reminder can be up to an hour late.',
    button: 'Open settings',
  },
};

/** Says why reminders will not ring, or will ring late, and offers the fix. */
export function DeliveryNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const access = useAppSelector(({ alerts }) => alerts.access);
  const problem = useAppSelector(({ reminders }) => reminders.problem);
  const advice = access && adviceByAccess[access];

  if (!canSchedule) {
    return (
      <Notice message="A browser cannot schedule reminders, so these will not ring here. The list is kept, and a backup carries it to the phone app." />
    );
  }
  if (problem !== null && access !== 'denied' && access !== 'unasked') {
    return (
      <Notice tone="danger" message={`Your reminders could not be scheduled. ${problem}`}>
        <Button kind="secondary" label="Retry" onPress={() => dispatch(reconcileRequested())} />
      </Notice>
    );
  }
  if (!advice) return null;
  return (
    <Notice tone={access === 'unasked' ? 'second' : 'caution'} message={advice.message}>
      {advice.button && (
        <Button kind="secondary" label={advice.button} onPress={() => void dispatch(askForAlerts())} />
      )}
    </Notice>
  );
}
