import { nanoid } from '@reduxjs/toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { goHome, leaveScreen, openHomeTab } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectCoachBook } from '@/store/coach/selectors';
import { goalChosen } from '@/store/levels/rules';
import { selectGoal, selectGoalReachedBy } from '@/store/levels/selectors';
import { selectLatestMax } from '@/store/selectors';
import { goalChoices, goalTitle } from '@/training/goal/currentGoal';
import { bestTestFrom20, choiceStartsRound, journeyTo } from '@/training/goal/reaching';
import type { ChosenGoal } from '@/types/profile';
import { ShareButton } from '../share/ShareButton';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Page } from '../ui/Page';
import { Text } from '../ui/Text';
import { GoalChoice } from './GoalChoice';
import { JourneyStory, shareableJourney } from './JourneyStory';

/** The moment of reaching 20 or a later goal, and the place to change the goal afterwards. */
export function GoalScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const book = useAppSelector(selectCoachBook);
  const max = useAppSelector(selectLatestMax);
  const goal = useAppSelector(selectGoal);
  const reached = useAppSelector(selectGoalReachedBy);
  const [id] = useState(() => nanoid());
  const [picked, setPicked] = useState<ChosenGoal | null>(null);
  const [hasSeenJourney, setHasSeenJourney] = useState(false);
  const story = useMemo(() => {
    const test = reached ?? bestTestFrom20(book);
    return test && { test, journey: journeyTo(book, test) };
  }, [book, reached]);

  const goals = goalChoices(goal, max);
  const chosen = picked ?? goals.find(({ kind, reps }) => kind === goal.kind && reps === goal.reps);
  if (!chosen || (!story && !book.profile?.goal && goals.every(({ kind }) => kind === 'reach'))) {
    return (
      <Page>
        <Header eyebrow="Your goal" title={goalTitle(goal)} onBack={leaveScreen} />
        <EmptyState icon="flag" message="Once you test 20 in a row, you choose your next goal here.">
          <Button label="Go to Home" onPress={goHome} />
        </EmptyState>
      </Page>
    );
  }

  const share = story && (
    <ShareButton shareable={shareableJourney(story)} className={reached ? 'grow' : ''} />
  );
  if (reached && story && !hasSeenJourney) {
    const next = (
      <Button label="Choose what is next" className="grow" onPress={() => setHasSeenJourney(true)} />
    );
    return (
      <Page
        key="journey"
        footer={
          <View className="flex-row flex-wrap gap-2">
            {share}
            {next}
          </View>
        }
      >
        <Header eyebrow="Goal reached" title="You did it" onBack={leaveScreen} />
        <JourneyStory {...story} />
      </Page>
    );
  }

  const choose = (): void => {
    dispatch(goalChosen({ goal: chosen, id, now: Date.now() }));
    openHomeTab();
  };
  return (
    <Page key="choice" footer={<Button size="large" label="Set my goal" onPress={choose} />}>
      <Header
        eyebrow="Your goal"
        title={reached ? 'What is next?' : goalTitle(goal)}
        onBack={reached ? () => setHasSeenJourney(false) : leaveScreen}
      />
      <View className="gap-3">
        <GoalChoice goals={goals} chosen={chosen} max={max} onChange={setPicked} />
        <Text variant="small" tone="quiet">
          {choiceStartsRound(book)
            ? 'This starts your next round. You can change your goal in Settings.'
            : 'You keep your place in the plan.'}
        </Text>
      </View>
      {story && !reached && <JourneyStory {...story} />}
      {!reached && share}
    </Page>
  );
}
