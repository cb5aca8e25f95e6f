import { router, useFocusEffect } from 'expo-router';
import { lazy, Suspense, useCallback, type ReactElement } from 'react';
import { goHome } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/useStore';
import { useWholeHistory } from '@/hooks/useWholeHistory';
import { selectLiveWorkout } from '@/store/selectors';
import { isHandsFree } from '@/training/handsFree/timeline';
import { upcomingSet } from '@/training/liveWorkout';
import { Spinner } from '../ui/Spinner';
import { ActiveWorkout } from './ActiveWorkout';

const HandsFreeScreen = lazy(() => import('../handsFree/HandsFreeScreen'));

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
      else goHome();
    }, [isOver, filedId]),
  );

  if (isHandsFree(workout)) {
    return (
      <Suspense fallback={<Spinner label="Loading hands-free" />}>
        <HandsFreeScreen workout={workout} />
      </Suspense>
    );
  }
  return next ? <ActiveWorkout workout={workout} next={next} /> : null;
}
