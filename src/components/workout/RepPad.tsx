import type { ReactElement } from 'react';
import { useIsTallScreen } from '@/hooks/useIsTallScreen';
import type { RepCount } from '@/hooks/useRepCount';
import type { PlanDay } from '@/types/plan';
import { WithMovement } from '../movements/WithMovement';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The big figure. It is also the tap area that counts reps one by one. */
export function RepPad({
  count: { reps, tap },
  day,
  index,
}: {
  count: RepCount;
  day: PlanDay;
  index: number;
}): ReactElement {
  const isTall = useIsTallScreen();
  return (
    <Touchable
      repeatable
      role="button"
      aria-label={`Count by tapping. ${reps === undefined ? 'Nothing counted' : `Counter at ${reps}`}`}
      onPress={tap}
      className="grow select-none items-center justify-center rounded-card border border-hairline bg-card px-3 py-3 active:bg-well"
    >
      <WithMovement day={day} index={index}>
        
        <Text
          variant={isTall && reps !== undefined && reps < 100 ? 'counterLarge' : 'counter'}
          tone={reps === undefined ? 'quiet' : 'strong'}
          aria-live="polite"
        >
          {reps ?? '–'}
        </Text>
      </WithMovement>
      <Text variant="small" tone="quiet" className="text-center">
        Tap here to count each rep
      </Text>
    </Touchable>
  );
}
