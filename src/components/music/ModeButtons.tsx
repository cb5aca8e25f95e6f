import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { playerChanged } from '@/store/music/slice';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';

const NEXT_REPEAT = { off: 'all', all: 'one', one: 'off' } as const;

/** The word under the icon gives the mode, so nothing rests on colour. */
function ModeButton({
  icon,
  mode,
  ...press
}: TouchableProps & { icon: IconName; mode: string }): ReactElement {
  const isOn = mode !== 'off';
  return (
    <Touchable {...press} className="min-h-12 w-11 active:opacity-60">
      <View
        className={`grow items-center justify-center rounded-button py-1 ${isOn ? 'bg-well' : 'bg-transparent'}`}
      >
        <Icon name={icon} size={18} tone={isOn ? 'strong' : 'quiet'} />
        <Text variant="tab" tone={isOn ? 'strong' : 'quiet'} maxFontSizeMultiplier={1.3}>
          {mode}
        </Text>
      </View>
    </Touchable>
  );
}

export function ShuffleButton({ trackId }: { trackId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(({ data }) => data.player.shuffle !== null);
  return (
    <ModeButton
      role="switch"
      aria-label="Shuffle"
      aria-checked={isOn}
      icon="shuffle"
      mode={isOn ? 'on' : 'off'}
      onPress={() =>
        dispatch(playerChanged({ shuffle: isOn ? null : { seed: Date.now(), firstId: trackId } }))
      }
    />
  );
}

export function RepeatButton(): ReactElement {
  const dispatch = useAppDispatch();
  const repeat = useAppSelector(({ data }) => data.player.repeat);
  return (
    <ModeButton
      repeatable
      role="button"
      aria-label={`Repeat: ${repeat}`}
      icon="repeat"
      mode={repeat}
      onPress={() => dispatch(playerChanged({ repeat: NEXT_REPEAT[repeat] }))}
    />
  );
}
