import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { unmarked } from '@/training/coach/dayMarks';
import type { Proposal } from '@/training/coach/offers';
import { targetsText, timingText } from '@/training/fitting/planWording';
import { indexOfDay, isSameWork } from '@/training/planDay';
import type { PlanDay } from '@/types/plan';
import { WeekList } from '../plans/WeekList';
import { Dialog } from '../ui/Dialog';
import { SetPills } from '../ui/SetPills';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const hasSameMovements = (a: PlanDay, b: PlanDay): boolean =>
  String(a.movements) === String(b.movements) && a.lowerSec === b.lowerSec && a.band === b.band;

/** The next workout as it would be, against what it is now, with every later day one tap away. */
export function ProposedTargets({
  proposal,
  current,
  caption = `Next would be week ${proposal.day.week}, day ${proposal.day.day}`,
}: {
  proposal: Proposal;
  current?: PlanDay;
  caption?: string;
}): ReactElement {
  const { plan, day } = proposal;
  const [showsAll, setShowsAll] = useState(false);
  const close = (): void => setShowsAll(false);
  const differs = current !== undefined && !isSameWork(day, current);
  // Bare figures would hide a change of movement, band or lowering time.
  const showsMovements = differs && !hasSameMovements(day, current);
  const isChange = differs && !showsMovements;
  return (
    <View className="gap-1.5">
      <Text variant="smallLabel" tone="second">
        {caption}
      </Text>
      <SetPills day={day} />
      {showsMovements && (
        <>
          <Text variant="small" tone="quiet">
            Instead of
          </Text>
          <SetPills day={current} />
        </>
      )}
      <View className="-mb-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="small" tone="quiet" className="shrink">
          {isChange ? 'Instead of ' : timingText(day)}
          {isChange && (
            <Text variant="smallFigure" tone="quiet">
              {targetsText(current)}
            </Text>
          )}
        </Text>
        <Touchable
          role="button"
          onPress={() => setShowsAll(true)}
          className="min-h-11 justify-center active:opacity-60"
        >
          <Text variant="smallLabel" className="underline">
            See every day
          </Text>
        </Touchable>
      </View>
      {showsAll && (
        <Dialog title="The days ahead" onClose={close} hasCloseButton>
          <WeekList days={unmarked(plan.days.slice(indexOfDay(plan, day)))} />
        </Dialog>
      )}
    </View>
  );
}
