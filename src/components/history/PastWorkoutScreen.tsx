import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { leaveScreen } from '@/hooks/navigation';
import { showToast } from '@/hooks/overlays';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { discardSession } from '@/store/history/discardSession';
import { selectPlanNames } from '@/store/history/selectors';
import { selectSessions } from '@/store/selectors';
import { dateText, dayTitle } from '@/training/wording';
import type { Session } from '@/types/workout';
import { ShareButton } from '../share/ShareButton';
import { SessionFigures, SetResults } from '../summary/SessionReport';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Page } from '../ui/Page';
import { RepsEditor } from './RepsEditor';
import { SessionMarks } from './SessionMarks';

const backToHistory = (): void => (router.canGoBack() ? router.back() : router.replace('/history'));

function PastWorkout({ session, onDelete }: { session: Session; onDelete: () => void }): ReactElement {
  const planName = useAppSelector(selectPlanNames).get(session.planId);
  const [isEditing, setEditing] = useState(false);
  const masthead = (
    <Header
      eyebrow={dateText(session.localDate, 'EEEE d MMM yyyy')}
      title={dayTitle(session)}
      subtitle={planName}
      onBack={backToHistory}
    />
  );
  if (isEditing)
    return <RepsEditor session={session} masthead={masthead} onClose={() => setEditing(false)} />;
  return (
    <Page>
      {masthead}
      <View className="gap-3">
        <SessionMarks session={session} />
        <SessionFigures session={session} />
      </View>
      <SetResults session={session} />
      <View className="gap-2">
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Edit reps"
            icon="edit-2"
            kind="secondary"
            className="grow"
            onPress={() => setEditing(true)}
          />
          <ShareButton session={session} className="grow" />
        </View>
        <Button label="Delete workout" icon="trash-2" kind="danger" onPress={onDelete} />
      </View>
    </Page>
  );
}

export function PastWorkoutScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { id } = useLocalSearchParams<{ id: string }>();
  const stored = useAppSelector(selectSessions).findLast((session) => session.id === id);
  // Stays on show while the screen slides away.
  const [deleted, setDeleted] = useState<Session>();

  function remove(): void {
    if (!stored) return;
    setDeleted(stored);
    showToast({
      message: 'Workout deleted.',
      action: { label: 'Undo', run: dispatch(discardSession(stored)) },
    });
    backToHistory();
  }

  const session = stored ?? deleted;
  if (session) return <PastWorkout key={session.id} session={session} onDelete={remove} />;
  return (
    <Page>
      <Header eyebrow="Logbook" title="No such workout" onBack={leaveScreen} />
      <EmptyState icon="search" message="This workout is not in your history. It may have been deleted.">
        <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Page>
  );
}
