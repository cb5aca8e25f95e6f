import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { movements } from '@/data/movements';
import { minutesAndSeconds } from '@/lib/text';
import { isShort, isStrict } from '@/training/scoring';
import { exerciseOf } from '@/training/sets';
import { kcalText } from '@/training/wording';
import { durationSec } from '@/training/workoutTime';
import type { Session, SetLog } from '@/types/workout';
import { Card, Hairline } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { TickLabel } from '../ui/Section';
import { StatTiles } from '../ui/StatTiles';
import { Text } from '../ui/Text';
import { targetName } from './targetName';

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

function SetResult({ session, set }: { session: Session; set: SetLog }): ReactElement {
  const target = targetName(session, set.index);
  // A test has a goal to work toward, and no target to fall short of.
  const isMiss = isShort(set) && target !== 'goal';
  const movement = session.sets.every(isStrict) ? null : movements[exerciseOf(set)].name;
  const kind = { goal: 'Max test', minimum: movement ?? 'Max effort', target: movement }[target];
  const joint = target === 'target' && set.actualReps <= set.targetReps ? ' of' : `, ${target}`;
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-2">
      <Icon
        name={isMiss ? 'arrow-down' : 'check'}
        size={16}
        tone={isMiss ? 'caution' : isShort(set) ? 'strong' : 'passed'}
      />
      <View className="grow basis-[5rem] flex-row flex-wrap items-center gap-x-2">
        <Text variant="label">{`Set ${set.index + 1}`}</Text>
        <Text variant="small" tone="quiet" className="shrink">
          {kind}
        </Text>
      </View>
      <Text variant="figure" tone={isMiss ? 'caution' : 'strong'} className="ml-auto">
        {set.actualReps}
        <Text variant="small" tone="quiet">{`${joint} ${set.targetReps}`}</Text>
      </Text>
    </View>
  );
}

export function SetResults({ session }: { session: Session }): ReactElement {
  return (
    <Card>
      <TickLabel>Sets against targets</TickLabel>
      {session.sets.map((set, index) => (
        <Fragment key={index}>
          {index > 0 && <Hairline />}
          <SetResult session={session} set={set} />
        </Fragment>
      ))}
    </Card>
  );
}
