import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { leaveScreen } from '@/hooks/navigation';
import { Button, IconButton } from '../ui/Button';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  detail?: string;
  onEnd: () => void;
}

// Neither button changes, so a set does not render them again.
const backButton = <IconButton icon="chevron-down" label="Back" onPress={leaveScreen} />;

const EndButton = memo(function EndButton({ onEnd }: Pick<Props, 'onEnd'>): ReactElement {
  return <Button kind="quiet" label="End" spokenLabel="End workout" onPress={onEnd} />;
});

/** The top of a workout, by hand or hands-free. Back leaves it running. */
export function WorkoutBar({ title, detail, onEnd }: Props): ReactElement {
  return (
    <View className="-mx-2 -mt-2 flex-row items-center gap-1">
      {backButton}
      <View className="flex-1">
        <Text role="heading" aria-level={1} variant="eyebrow" tone="quiet">
          {title}
        </Text>
        {detail !== undefined && (
          <Text
            variant="small"
            tone="second"
            maxFontSizeMultiplier={1.4}
            className="web:text-[length:min(0.875rem,5.5vw)] web:leading-[1.4]"
          >
            {detail}
          </Text>
        )}
      </View>
      <EndButton onEnd={onEnd} />
    </View>
  );
}
