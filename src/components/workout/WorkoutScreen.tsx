import { useFocusEffect } from 'expo-router';
import { lazy, Suspense, useState, type ReactElement } from 'react';
import { goHome } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/useStore';
import { useWholeHistory } from '@/hooks/useWholeHistory';
import { selectLiveWorkout } from '@/store/selectors';
import { isHandsFree } from '@/training/handsFree/timeline';
import { upcomingSet } from '@/training/liveWorkout';
import type { Session } from '@/types/workout';
import { Summary } from '../summary/Summary';
import { Spinner } from '../ui/Spinner';
import { ActiveWorkout } from './ActiveWorkout';

const HandsFreeScreen = lazy(() => import('../handsFree/HandsFreeScreen'));

/** This screen's workout, once it is filed. Its id is held, since answering the coach clears `reopenPoint`. */
function useFiledWorkout(): Session | undefined {
  const latestId = useAppSelector(({ data }) => (data.liveWorkout ?? data.reopenPoint?.workout)?.id);
  const [id, setId] = useState(latestId);
  if (latestId !== undefined && latestId !== id) setId(latestId);
  return useAppSelector(({ data }) =>
    data.liveWorkout ? undefined : data.sessions.findLast((session) => session.id === id),
  );
}

function BackToHome(): null {
  useFocusEffect(goHome);
  return null;
}

/** A workout and then its Summary. It can end here, from a notification or before a reload, so the state decides. */
export function WorkoutScreen(): ReactElement {
  const hasHistory = useWholeHistory();
  const workout = useAppSelector(selectLiveWorkout);
  const filed = useFiledWorkout();
  const next = workout && upcomingSet(workout);

  if (isHandsFree(workout)) {
    return (
      <Suspense fallback={<Spinner label="Loading hands-free" />}>
        <HandsFreeScreen workout={workout} />
      </Suspense>
    );
  }
  if (next) return <ActiveWorkout workout={workout} next={next} />;
  if (!hasHistory) return <Spinner label="Loading your history" />;
  return filed ? <Summary session={filed} /> : <BackToHome />;
}
