import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/data/palette';
import { useAppSelector } from '@/hooks/useStore';
import { countOf } from '@/lib/text';
import { selectCoachBook } from '@/store/coach/selectors';
import { verdictOn, type Verdict as Outcome } from '@/training/coach/verdict';
import { newBestIn } from '@/training/totals';
import type { Session } from '@/types/workout';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

const looks: Record<Outcome['kind'], { icon: IconName; tone: Tone }> = {
  passed: { icon: 'check-circle', tone: 'passed' },
  repeat: { icon: 'repeat', tone: 'caution' },
  neutral: { icon: 'check', tone: 'strong' },
};

/** What the workout means for the plan. It goes inside a card. */
export function Verdict({ session }: { session: Session }): ReactElement {
  const book = useAppSelector(selectCoachBook);
  const { kind, title, detail } = verdictOn(book, session);
  const { icon, tone } = looks[kind];
  // Praise beside a failed day, and the offer that may follow it, would read as a contradiction.
  const newBest = kind === 'repeat' || session.isTest ? null : newBestIn(session, book.sessions, book.tests);
  return (
    <>
      <View className="gap-1">
        <View className="flex-row items-center gap-3">
          <Icon name={icon} size={22} tone={tone} />
          <Text variant="heading" tone={tone} className="flex-1">
            {title}
          </Text>
        </View>
        {detail && <Text tone="second">{detail}</Text>}
      </View>
      {newBest !== null && (
        <View className="flex-row items-center gap-3">
          <Icon name="award" size={22} tone="passed" />
          <Text variant="label" className="flex-1">{`New best set: ${countOf(newBest, 'pull-up')}`}</Text>
        </View>
      )}
    </>
  );
}
