import { nanoid } from '@reduxjs/toolkit';
import { useState, type ReactElement } from 'react';
import { useAppDispatch } from '@/hooks/useStore';
import { maxTested } from '@/store/coach/rules';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';
import { FirstPullUpCheer } from './FirstPullUpCheer';

/** Logs a first strict rep as a tested max of 1. */
export function FirstPullUp({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const [id] = useState(() => nanoid());
  const [isLogged, setIsLogged] = useState(false);
  const log = (): void => {
    dispatch(maxTested({ id, reps: 1, estimated: false, corrects: false, now: Date.now() }));
    setIsLogged(true);
  };
  return (
    <Dialog title={isLogged ? 'From 0 to 1' : 'Did you do a strict pull-up?'} onClose={onClose}>
      {isLogged && <FirstPullUpCheer />}
      <Text tone="second">
        {isLogged
          ? 'Your max is now 1. After this workout, the coach will offer to add singles to your plan.'
          : 'It counts if you went from straight arms to chin over the bar, with no jump, swing or help.'}
      </Text>
      <Button label={isLogged ? 'Back to the workout' : 'Yes, log it'} onPress={isLogged ? onClose : log} />
      {!isLogged && <Button label="Not yet" kind="quiet" onPress={onClose} />}
    </Dialog>
  );
}
