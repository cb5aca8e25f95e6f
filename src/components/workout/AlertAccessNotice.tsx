import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { accessAdvice } from '@/services/alerts/advice';
import { askForAlerts } from '@/store/alerts/access';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Shown during a rest, when the alert is first needed and there is time to read. */
export function AlertAccessNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { access, hasFailed } = useAppSelector(({ alerts }) => alerts);
  const advice = access && accessAdvice[access];
  if (!advice) {
    return hasFailed ? (
      <Notice tone="caution" message="The alert for this rest could not be set, so keep the app open." />
    ) : null;
  }
  const { message, button } = advice;
  return (
    <Notice tone={access === 'unasked' ? 'second' : 'caution'} message={message}>
      {button && <Button kind="secondary" label={button} onPress={() => void dispatch(askForAlerts())} />}
    </Notice>
  );
}
