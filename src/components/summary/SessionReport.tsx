import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { movements } from '@/data/movements';
import { isShort } from '@/training/scoring';
import { exerciseOf } from '@/training/sets';
import { kcalText, minutesAndSeconds } from '@/training/wording';
import { durationSec } from '@/training/workoutTime';
import type { Session } from '@/types/workout';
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

export function SetResults({ session }: { session: Session }): ReactElement {
  return (
    <Card>
      <TickLabel>Sets against targets</TickLabel>
      {session.sets.map((set, index) => (
        <Fragment key={index}>
          {index > 0 && <Hairline />}
          <View accessible className="flex-row flex-wrap items-center gap-x-2">
            <Icon
              name={isShort(set) ? 'arrow-down' : 'check'}
              size={16}
              tone={isShort(set) ? 'caution' : 'passed'}
            />
            <Text variant="label">{`Set ${index + 1}`}</Text>
            <Text variant="small" tone="quiet" className="grow">
              {set.movement ? movements[exerciseOf(set)].name : ''}
            </Text>
            <Text variant="figure" tone={isShort(set) ? 'caution' : 'strong'}>
              {set.actualReps}
              <Text variant="smallFigure" tone="quiet">{` of ${set.targetReps}`}</Text>
            </Text>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
