import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { backToHistory, goHome, leaveScreen } from '@/hooks/navigation';
import { showToast } from '@/hooks/overlays';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { MINUTE_MS } from '@/lib/calendar';
import { dateText } from '@/lib/text';
import { discardSession } from '@/store/history/discard';
import { selectSessions } from '@/store/selectors';
import { isFuture } from '@/training/asOf';
import { dayTitle } from '@/training/wording';
import type { Session } from '@/types/workout';
import { ShareButton } from '../share/ShareButton';
import { SessionFigures, SetResults } from '../summary/SessionReport';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Page } from '../ui/Page';
import { ChangeDateDialog } from './ChangeDateDialog';
import { RepsEditor } from './RepsEditor';
import { marksOf, SessionMarks } from './SessionMarks';

function PastWorkout({ session, onDelete }: { session: Session; onDelete: () => void }): ReactElement {
  const isInFuture = isFuture(session.startedAt, useNow(MINUTE_MS));
  const [isRedating, setRedating] = useState(false);
  const [isEditing, setEditing] = useState(false);
  const header = (
    <Header
      eyebrow={dateText(session.localDate, 'EEEE d MMM yyyy')}
      title={dayTitle(session)}
      subtitle={session.planName}
      onBack={backToHistory}
    />
  );
  if (isEditing) return <RepsEditor session={session} header={header} onClose={() => setEditing(false)} />;
  return (
    <Page>
      {header}
      <View className="gap-3">
        <SessionMarks marks={marksOf(session, isInFuture)} />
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
          <Button
            label="Change date"
            icon="calendar"
            kind="secondary"
            className="grow"
            onPress={() => setRedating(true)}
          />
        </View>
        <ShareButton session={session} />
        <Button label="Delete workout" icon="trash-2" kind="danger" onPress={onDelete} />
      </View>
      {isRedating && <ChangeDateDialog session={session} onClose={() => setRedating(false)} />}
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
        <Button label="Go to Home" onPress={goHome} />
      </EmptyState>
    </Page>
  );
}
