import { nanoid } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { handsFreeStarted } from '@/store/handsFree/rules';
import { selectLockedHearing } from '@/store/handsFree/selectors';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export function StartHandsFree(): ReactElement {
  const dispatch = useAppDispatch();
  const start = (): void => {
    dispatch(handsFreeStarted({ id: nanoid(), now: Date.now() }));
    router.navigate('/workout');
  };
  return <Button kind="secondary" label="Start hands-free" className="grow" onPress={start} />;
}

/** Says what a locked phone will do, until hands-free has been tried. It takes a line of a wrapping row. */
export function HandsFreeHint(): ReactElement | null {
  const hearing = useAppSelector((state) =>
    state.data.soundSettings.hasTriedHandsFree ? null : selectLockedHearing(state),
  );
  return hearing === null ? null : (
    <Text variant="tiny" tone="quiet" className="w-full text-center">
      {hearing}
    </Text>
  );
}
