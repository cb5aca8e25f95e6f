import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '@/hooks/useStore';
import { useWholeHistory } from '@/hooks/useWholeHistory';
import { selectGoal, selectSetup } from '@/store/levels/selectors';
import { selectSessions } from '@/store/selectors';
import { goalTitle } from '@/training/goal/currentGoal';
import { comingMilestones, milestonesToFirstPullUp } from '@/training/ladder/milestones';
import { ladderBests } from '@/training/ladder/progress';
import { highestSteps, stepsTaken } from '@/training/ladder/steps';
import type { Check } from '@/training/ladder/tryOut';
import type { Session } from '@/types/workout';
import { ProgressLine } from '../coach/ProgressLine';
import { FirstPullUp } from '../movements/FirstPullUp';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { TickLabel } from '../ui/Section';
import { Text } from '../ui/Text';
import { CheckDialog } from './CheckDialog';
import { LevelLinks } from './LevelLinks';
import { StepRow } from './StepRow';

interface Props {
  /** Each movement's best and next mark, rather than the few steps around the next. */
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
  const { steps, milestones } = useMemo(
    () => ({
      steps: stepsTaken(sessions, setup),
      milestones: milestonesToFirstPullUp(ladderBests(sessions), setup),
    }),
    [sessions, setup],
  );

  const [highest, coming] = [highestSteps(steps), comingMilestones(milestones)];
  const fresh = highest.filter(({ sessionId }) => session && sessionId === session.id);
  const done = isWhole ? highest : fresh.length > 0 ? fresh : highest.slice(-1);
  return (
    <Card role="group" aria-label={goalTitle(goal)}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <TickLabel>{goalTitle(goal)}</TickLabel>
        {steps.length > 0 && <Text variant="smallLabel">{`Step ${steps.length}`}</Text>}
      </View>
      <ProgressLine share={milestones.filter(({ isDone }) => isDone).length / milestones.length} />
      <View role="list" className="gap-2">
        {done.map((step) => (
          <StepRow key={step.kind} label={step.label} isDone isNew={fresh.includes(step)} />
        ))}
        {(isWhole ? coming : coming.slice(0, COMING_IN_BRIEF)).map((milestone, index) => (
          <StepRow
            key={milestone.label}
            label={milestone.label}
            check={milestone.check}
            isNext={index === 0}
            onTry={setCheck}
          />
        ))}
      </View>
      {isWhole && (
        <Text variant="small" tone="quiet">
          Each new best is a step: a rep, a second, a thinner band or a new movement.
        </Text>
      )}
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
