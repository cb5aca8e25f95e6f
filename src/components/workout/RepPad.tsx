import type { ReactElement } from 'react';
import { useIsTallScreen } from '@/hooks/useIsTallScreen';
import type { RepCount } from '@/hooks/useRepCount';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The big figure. It is also the tap area that counts reps one by one. */
export function RepPad({ count: { reps, tap } }: { count: RepCount }): ReactElement {
  const isTall = useIsTallScreen();
  return (
    <Touchable
      repeatable
      role="button"
      aria-label={`Count by tapping. ${reps === undefined ? 'Nothing counted' : `Counter at ${reps}`}`}
      onPress={tap}
      className="grow select-none items-center justify-center rounded-card border border-hairline bg-card px-3 py-3 active:bg-well"
    >
      <Text
        variant={isTall && reps !== undefined && reps < 100 ? 'counterLarge' : 'counter'}
        tone={reps === undefined ? 'quiet' : 'strong'}
        aria-live="polite"
      >
        {reps ?? '–'}
      </Text>
      <Text variant="small" tone="quiet" className="text-center">
        Tap here to count each rep
      </Text>
    </Touchable>
  );
}
