import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { movements } from '@/data/movements';
import { minutesAndSeconds } from '@/lib/text';
import { isShort, testResultOf } from '@/training/scoring';
import { exerciseOf } from '@/training/sets';
import { kcalText } from '@/training/wording';
import { durationSec } from '@/training/workoutTime';
import type { Session, SetLog } from '@/types/workout';
import { Card, Hairline } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { TickLabel } from '../ui/Section';
import { StatTiles } from '../ui/StatTiles';
import { Text } from '../ui/Text';

export function SessionFigures({ session }: { session: Session }): ReactElement {
  const seconds = durationSec(session);
  return (
    <StatTiles
      stats={[
        { label: 'Reps', value: String(session.totalReps), note: 'total' },
        { label: 'Calories', value: kcalText(session.kcal), note: 'estimate' },
        seconds === null
          ? { label: 'Time', value: '–', note: 'not timed' }
          : { label: 'Time', value: minutesAndSeconds(seconds), note: 'min:sec' },
      ]}
    />
  );
}

function SetResult({ set, isTest }: { set: SetLog; isTest: boolean }): ReactElement {
  // A test has a goal to work toward, and no target to fall short of.
  const isMiss = isShort(set) && !isTest;
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-2">
      <Icon
        name={isMiss ? 'arrow-down' : 'check'}
        size={16}
        tone={isMiss ? 'caution' : isShort(set) ? 'strong' : 'passed'}
      />
      <Text variant="label">{`Set ${set.index + 1}`}</Text>
      <Text variant="small" tone="quiet" className="grow">
        {isTest ? 'Max test' : set.movement && movements[exerciseOf(set)].name}
      </Text>
      <Text variant="figure" tone={isMiss ? 'caution' : 'strong'}>
        {set.actualReps}
        <Text variant="smallFigure" tone="quiet">{`${isTest ? ', goal' : ' of'} ${set.targetReps}`}</Text>
      </Text>
    </View>
  );
}

export function SetResults({ session }: { session: Session }): ReactElement {
  const testSet = testResultOf(session) === null ? undefined : session.sets.at(-1);
  return (
    <Card>
      <TickLabel>Sets against targets</TickLabel>
      {session.sets.map((set, index) => (
        <Fragment key={index}>
          {index > 0 && <Hairline />}
          <SetResult set={set} isTest={set === testSet} />
        </Fragment>
      ))}
    </Card>
  );
}
