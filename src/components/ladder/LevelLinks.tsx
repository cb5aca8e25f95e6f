import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { GOAL_REPS, levels } from '@/data/levels';
import { useAppSelector } from '@/hooks/useStore';
import { selectGoal, selectGoalReachedBy } from '@/store/levels/selectors';
import { selectLatestMax, selectProfile } from '@/store/selectors';
import { goalTitle } from '@/training/goal/currentGoal';
import { Hairline } from '../ui/Card';
import { LinkRow } from '../ui/Rows';

/** Rows for the end of a card: the answers that shape a Beginner plan, and the goal beyond 20. */
export function LevelLinks(): ReactElement | null {
  const profile = useAppSelector(selectProfile);
  const max = useAppSelector(selectLatestMax);
  const goal = useAppSelector(selectGoal);
  const isReached = useAppSelector(selectGoalReachedBy) !== null;
  if (!profile) return null;
  return (
    <>
      {max <= levels.beginner.band.max && (
        <>
          <Hairline />
          <LinkRow
            icon="tool"
            label="Equipment and ability"
            detail="Bands, rows, hanging and lowering"
            onPress={() => router.navigate('/equipment')}
          />
        </>
      )}
      {(max >= GOAL_REPS || profile.goal) && (
        <>
          <Hairline />
          <LinkRow
            icon="flag"
            label="Your goal"
            detail={isReached ? 'Reached. Choose the next' : goalTitle(goal)}
            onPress={() => router.navigate('/goal')}
          />
        </>
      )}
    </>
  );
}
