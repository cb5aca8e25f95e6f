import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Position } from '@/training/planDay';
import type { DayDraft } from '@/training/planDraft';
import { dayTitle } from '@/training/wording';
import { limits } from '@/types/limits';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { CountField } from './CountField';

interface Props {
  day: Position & DayDraft;
  onChange: (day: DayDraft) => void;
  /** Absent when there is no other day to copy to. */
  onCopy: (() => void) | undefined;
}

export function DayFields({ day, onChange, onCopy }: Props): ReactElement {
  const { sets, restSec } = day;
  const { min, max } = limits.setsPerDay;
  const name = `Day ${day.day}`;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between">
        <Text variant="heading" className="shrink">
          {dayTitle(day)}
        </Text>
        {onCopy && (
          <Button
            label="Copy"
            spokenLabel={`Copy day ${day.day}`}
            icon="copy"
            kind="quiet"
            className="-mr-3"
            onPress={onCopy}
          />
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {sets.map((text, index) => (
          <CountField
            key={index}
            label={`Set ${index + 1}`}
            spokenLabel={`${name}, set ${index + 1} reps`}
            range={limits.targetReps}
            text={text}
            className="w-[3.6rem]"
            onChange={(typed) =>
              onChange({ restSec, sets: sets.map((old, at) => (at === index ? typed : old)) })
            }
          />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-3">
        <CountField
          label="Rest"
          spokenLabel={`${name}, rest in seconds`}
          suffix="sec"
          range={limits.restSec}
          text={restSec}
          className="w-[6.5rem]"
          onChange={(typed) => onChange({ sets, restSec: typed })}
        />
        <View className="gap-1.5">
          <Text variant="smallLabel" tone="second">{`Sets (${min} to ${max})`}</Text>
          <View className="min-h-12 flex-row items-center gap-1">
            <IconButton
              repeatable
              label={`Remove a set from day ${day.day}`}
              icon="minus"
              kind="secondary"
              disabled={sets.length <= min}
              onPress={() => onChange({ restSec, sets: sets.slice(0, -1) })}
            />
            <Text variant="figure" className="min-w-7 text-center">
              {sets.length}
            </Text>
            <IconButton
              repeatable
              label={`Add a set to day ${day.day}`}
              icon="plus"
              kind="secondary"
              disabled={sets.length >= max}
              onPress={() => onChange({ restSec, sets: [...sets, ...sets.slice(-1)] })}
            />
          </View>
        </View>
      </View>
    </Card>
  );
}
