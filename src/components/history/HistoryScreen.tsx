import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '@/hooks/useStore';
import { countOf } from '@/lib/text';
import { selectPastSessions, selectSessions } from '@/store/selectors';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { List } from '../ui/List';
import { Page } from '../ui/Page';
import { TickLabel } from '../ui/Section';
import { MayLoadPlots } from './ChartFrame';
import { LogEntry } from './LogEntry';
import { TrendPanel } from './TrendPanel';

function MaxTestsButton(): ReactElement {
  return <Button kind="secondary" label="Max tests" onPress={() => router.navigate('/max-tests')} />;
}

function AddWorkoutButton(): ReactElement {
  return (
    <Button
      kind="secondary"
      icon="plus"
      label="Add a past workout"
      onPress={() => router.navigate('/add-workout')}
    />
  );
}

export function HistoryScreen(): ReactElement {
  const sessions = useAppSelector(selectSessions);
  const futureCount = sessions.length - useAppSelector(selectPastSessions).length;
  const newestFirst = useMemo(() => [...sessions].reverse(), [sessions]);
  const [isListDrawn, setListDrawn] = useState(false);
  const [thisYear] = useState(() => String(new Date().getFullYear()));

  if (sessions.length === 0) {
    return (
      <Page inTabs>
        <Header eyebrow="Logbook" title="History" actions={<MaxTestsButton />} />
        <EmptyState icon="bar-chart-2" message="No workouts yet — start your first session.">
          <Button label="Go to Home" onPress={() => router.navigate('/')} />
        </EmptyState>
        <AddWorkoutButton />
      </Page>
    );
  }
  return (
    <Page inTabs scrolls={false}>
      <List
        data={newestFirst}
        onLoad={() => setListDrawn(true)}
        ListHeaderComponent={
          <View className="gap-7 px-4 pb-3 pt-4">
            <View className="gap-4">
              <Header
                eyebrow="Logbook"
                title="History"
                subtitle={`${countOf(sessions.length, 'workout')} logged`}
                actions={<MaxTestsButton />}
              />
              <AddWorkoutButton />
              <MayLoadPlots value={isListDrawn}>
                <TrendPanel sessions={sessions} />
              </MayLoadPlots>
            </View>
            <TickLabel>All workouts</TickLabel>
          </View>
        }
        renderItem={({ item, index }) => (
          <LogEntry session={item} isInFuture={index < futureCount} thisYear={thisYear} />
        )}
      />
    </Page>
  );
}
