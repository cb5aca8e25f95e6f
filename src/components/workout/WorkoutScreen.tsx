import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { useWholeHistory } from '@/hooks/useWholeHistory';
import { selectLiveWorkout } from '@/store/selectors';
import { upcomingSet } from '@/training/liveWorkout';
import { ActiveWorkout } from './ActiveWorkout';

export function WorkoutScreen(): ReactElement | null {
  useWholeHistory();
  const workout = useAppSelector(selectLiveWorkout);
  const filedId = useAppSelector(({ data }) => data.reopenPoint?.workout.id);
  const next = workout && upcomingSet(workout);
  const isOver = !next;

  // The workout can end from here, from a notification or before a reload, so the state decides where to go.
  useFocusEffect(
    useCallback(() => {
      if (!isOver) return;
      if (filedId) router.replace({ pathname: '/workout/summary', params: { id: filedId } });
      else router.dismissTo('/');
    }, [isOver, filedId]),
  );

  return next ? <ActiveWorkout workout={workout} next={next} /> : null;
}
