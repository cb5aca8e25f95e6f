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
  toBeat,
}: {
  count: RepCount;
  day: PlanDay;
  index: number;
  /** Shown in grey until something is counted. It is never logged. */
  toBeat?: number;
}): ReactElement {
  const isTall = useIsTallScreen();
  const figure = reps ?? toBeat;
  return (
    <Touchable
      repeatable
      role="button"
      aria-label={`Count by tapping. ${reps === undefined ? 'Nothing counted' : `Counter at ${reps}`}`}
      onPress={tap}
      className="grow select-none items-center justify-center rounded-card border border-hairline bg-card px-3 py-3 active:bg-well"
    >
      {toBeat !== undefined && (
        <Text variant="largeControl" tone="second">
          {reps === undefined ? 'Number to beat' : `Number to beat: ${toBeat}`}
        </Text>
      )}
      <WithMovement day={day} index={index}>
        <Text
          variant={isTall && figure !== undefined && figure < 100 ? 'counterLarge' : 'counter'}
          tone={reps === undefined ? 'quiet' : 'strong'}
          aria-live="polite"
        >
          {figure ?? '–'}
        </Text>
      </WithMovement>
      <Text variant="small" tone="quiet" className="text-center">
        Tap here to count each rep
      </Text>
    </Touchable>
  );
}
