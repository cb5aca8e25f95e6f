import type { ReactElement } from 'react';
import { sum } from '@/lib/numbers';
import { countOf } from '@/lib/text';
import { nextAssignment, startOnWrist, type Wrist } from '@/training/watch/wrist';
import { dayTitle } from '@/training/wording';
import { Face, Key, Line } from './kit';
import type { WristStore } from './wristStore';

const newId = (now: number): string => `watch-${now.toString(36)}-${Math.random().toString(36).slice(2)}`;

export function NextDayFace({ wrist, store }: { wrist: Wrist; store: WristStore }): ReactElement {
  const day = nextAssignment(wrist)?.day;
  const waiting = wrist.queue.length > 0 && (
    <Line size="small" tone="caution">{`${countOf(wrist.queue.length, 'workout')} to sync`}</Line>
  );

  if (!day) {
    return (
      <Face>
        <Line size="title" role="heading">
          {wrist.queue.length > 0 ? 'All done' : 'No plan yet'}
        </Line>
        <Line size="small" tone="second">
          Open Pull-Up Coach on your phone for your next workout.
        </Line>
        {waiting}
      </Face>
    );
  }
  return (
    <Face>
      <Line size="small" tone="quiet">
        {day.isTest ? 'Final test' : 'Next'}
      </Line>
      <Line size="title" role="heading">
        {dayTitle(day)}
      </Line>
      <Line
        size="small"
        tone="second"
      >{`${countOf(day.sets.length, 'set')} · ${countOf(sum(day.sets), 'rep')}`}</Line>
      {waiting}
      <Key label="Start" onPress={() => store.change((state, now) => startOnWrist(state, newId(now), now))} />
    </Face>
  );
}
