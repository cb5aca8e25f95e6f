import { nanoid } from '@reduxjs/toolkit';
import { useState, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { firstPullUpLogged } from '@/store/levels/rules';
import { selectActivePlan } from '@/store/selectors';
import type { RootState } from '@/store/types';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';
import { FirstPullUpCheer } from './FirstPullUpCheer';

function selectWhatFollows(state: RootState): string {
  const active = selectActivePlan(state);
  const coming = active?.plan.days[active.dayIndex + (state.data.liveWorkout ? 1 : 0)];
  if (active?.plan.fit?.max !== 1 || !coming) return 'Your next round will have single pull-ups in it.';
  return coming.isTest
    ? 'Do it again in the final test, which is next. Your next round will have single pull-ups in it.'
    : 'From your next workout, your plan has single pull-ups in it.';
}

/** Logs a first strict rep as a tested max of 1. */
export function FirstPullUp({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const whatFollows = useAppSelector(selectWhatFollows);
  const [id] = useState(() => nanoid());
  const [isLogged, setIsLogged] = useState(false);
  const log = (): void => {
    dispatch(firstPullUpLogged({ id, now: Date.now() }));
    setIsLogged(true);
  };
  return (
    <Dialog title={isLogged ? 'From 0 to 1' : 'Was it a strict pull-up?'} onClose={onClose}>
      {isLogged && <FirstPullUpCheer />}
      <Text tone="second">
        {isLogged
          ? whatFollows
          : 'It counts if you went from straight arms to chin over the bar, with no jump, swing or help.'}
      </Text>
      <Button label={isLogged ? 'Carry on' : 'Yes, log it'} onPress={isLogged ? onClose : log} />
      {!isLogged && <Button label="Not yet" kind="quiet" onPress={onClose} />}
    </Dialog>
  );
}
