import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '@/hooks/useStore';
import { useWholeHistory } from '@/hooks/useWholeHistory';
import { selectGoal, selectSetup } from '@/store/levels/selectors';
import { selectSessions } from '@/store/selectors';
import { goalTitle } from '@/training/goal/currentGoal';
import { ladderBests } from '@/training/ladder/progress';
import { frontier, stepsToFirstPullUp, type Check, type Step } from '@/training/ladder/steps';
import type { Session } from '@/types/workout';
import { FirstPullUp } from '../movements/FirstPullUp';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressMarks } from '../ui/ProgressMarks';
import { TickLabel } from '../ui/Section';
import { Text } from '../ui/Text';
import { CheckDialog } from './CheckDialog';
import { LadderFigures } from './LadderFigures';
import { LevelLinks } from './LevelLinks';
import { StepRow } from './StepRow';

interface Props {
  /** Each movement's steps and best, rather than the few steps around the next. */
  isWhole?: boolean;
  /** The workout that was just finished, whose steps are marked as new. */
  session?: Session;
}

const COMING_IN_BRIEF = 2;

function StepsCard({ isWhole, session, onPullUp }: Props & { onPullUp: () => void }): ReactElement {
  const sessions = useAppSelector(selectSessions);
  const setup = useAppSelector(selectSetup);
  const goal = useAppSelector(selectGoal);
  const [check, setCheck] = useState<Check | null>(null);
  const [steps, before] = useMemo(() => {
    const stepsAfter = (logged: Session[]): Step[] => stepsToFirstPullUp(ladderBests(logged), setup);
    return [stepsAfter(sessions), session && stepsAfter(sessions.filter(({ id }) => id !== session.id))];
  }, [sessions, setup, session]);

  const doneCount = steps.filter(({ isDone }) => isDone).length;
  const { done, coming } = frontier(steps);
  const fresh = done.filter((step) => before?.[steps.indexOf(step)]?.isDone === false);
  const brief = [...(fresh.length > 0 ? fresh : done.slice(-1)), ...coming.slice(0, COMING_IN_BRIEF)];
  return (
    <Card role="group" aria-label={goalTitle(goal)}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <TickLabel>{goalTitle(goal)}</TickLabel>
        <Text variant="small" tone="quiet">{`${doneCount} of ${steps.length} steps`}</Text>
      </View>
      <ProgressMarks label="Steps done" count={steps.length} current={doneCount} />
      <View role="list" className="gap-2">
        {(isWhole ? [...done, ...coming] : brief).map((step) => (
          <StepRow
            key={step.label}
            step={step}
            isNext={step === coming[0]}
            isNew={fresh.includes(step)}
            onTry={setCheck}
          />
        ))}
      </View>
      {isWhole && <LadderFigures sessions={sessions} />}
      {!session && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            kind={isWhole ? 'secondary' : 'quiet'}
            icon="award"
            label="I did a pull-up"
            className="grow"
            onPress={onPullUp}
          />
          {isWhole && <Button kind="secondary" label="Retest" onPress={() => router.push('/retest')} />}
        </View>
      )}
      {isWhole && <LevelLinks />}
      {check && <CheckDialog check={check} onClose={() => setCheck(null)} />}
    </Card>
  );
}

/** The steps to a first pull-up. Keep it mounted: logging one removes the card while its dialog is still open. */
export function FirstPullUpSteps(props: Props): ReactElement {
  const isLoaded = useWholeHistory();
  const isGoal = useAppSelector((state) => selectGoal(state).kind === 'first');
  const [isLogging, setIsLogging] = useState(false);
  return (
    <>
      {isLoaded && isGoal && <StepsCard {...props} onPullUp={() => setIsLogging(true)} />}
      {isLogging && <FirstPullUp onClose={() => setIsLogging(false)} />}
    </>
  );
}
