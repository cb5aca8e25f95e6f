import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { soundProblemClosed } from '@/store/music/slice';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Music or a cue that failed to play. */
export function SoundProblem(): ReactElement | null {
  const dispatch = useAppDispatch();
  const problem = useAppSelector(({ music }) => music.problem);
  if (problem === null) return null;
  return (
    <Notice tone="caution" message={problem}>
      <Button kind="secondary" label="Close" onPress={() => dispatch(soundProblemClosed())} />
    </Notice>
  );
}
