import { router } from 'expo-router';
import { Fragment, useState, type ReactElement } from 'react';
import { backToHistory } from '@/hooks/navigation';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { MINUTE_MS, toLocalDate } from '@/lib/calendar';
import { countOf, dateText } from '@/lib/text';
import { selectSessions, selectTests } from '@/store/selectors';
import { asOf, isFuture } from '@/training/asOf';
import { countedTest, testedMaxes } from '@/training/maxes';
import type { MaxTest } from '@/types/profile';
import { Button } from '../ui/Button';
import { Card, Hairline } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Page } from '../ui/Page';
import { LinkRow } from '../ui/Rows';
import { MaxTestDialog } from './MaxTestDialog';

const PAGE_SIZE = 8;

export function MaxTestsScreen(): ReactElement {
  const now = useNow(MINUTE_MS);
  const book = { tests: useAppSelector(selectTests), sessions: useAppSelector(selectSessions) };
  const [correcting, setCorrecting] = useState<MaxTest>();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const newestFirst = testedMaxes(book).reverse();
  const countedId = countedTest(asOf(book, now))?.id;

  function row({ id, reps, takenAt, estimated }: MaxTest): ReactElement {
    const test = book.tests.find((stored) => stored.id === id);
    const finalTest = test ? undefined : book.sessions.findLast((session) => session.id === id);
    const details = [
      dateText(finalTest?.localDate ?? toLocalDate(Date.parse(takenAt)), 'd MMM yyyy'),
      finalTest && 'Final test',
      estimated && 'Estimate',
      id === countedId && 'Current',
      isFuture(takenAt, now) && 'Dated in the future',
    ];
    return (
      <LinkRow
        label={countOf(reps, 'pull-up')}
        detail={details.filter(Boolean).join(' · ')}
        onPress={() =>
          test ? setCorrecting(test) : router.navigate({ pathname: '/session/[id]', params: { id } })
        }
      />
    );
  }

  return (
    <Page dense footer={<Button label="Test my max" onPress={() => router.navigate('/retest')} />}>
      <Header
        eyebrow="Logbook"
        title="Max tests"
        subtitle="Tap one to correct or remove it. Of tests within a week, the best counts."
        onBack={backToHistory}
      />
      {newestFirst.length === 0 ? (
        <EmptyState icon="flag" message="No test is on record. Take one, so that your plans fit you." />
      ) : (
        <Card>
          {newestFirst.slice(0, shownCount).map((test, index) => (
            <Fragment key={test.id}>
              {index > 0 && <Hairline />}
              {row(test)}
            </Fragment>
          ))}
        </Card>
      )}
      {newestFirst.length > shownCount && (
        <Button kind="quiet" label="Show earlier tests" onPress={() => setShownCount(shownCount * 4)} />
      )}
      {correcting && <MaxTestDialog test={correcting} onClose={() => setCorrecting(undefined)} />}
    </Page>
  );
}
