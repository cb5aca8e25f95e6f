import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { Pressable, type PressableProps, type ViewInstance } from 'react-native';
import { admitPress, guardVacatedPlace, noteTouch } from './strayTaps';

export interface TapBehaviour {
  /** Quick taps all count, as on a keypad or a stepper. */
  repeatable?: boolean;
  /** It can vanish by itself, as when a rest ends. A tap that comes just too late then does nothing. */
  fleeting?: boolean;
}

export type TouchableProps = Omit<PressableProps, 'onPressIn'> & TapBehaviour;

/** Every control's base: a Pressable that ignores the second half of a double tap, wherever the first landed. */
export function Touchable({
  repeatable = false,
  fleeting = false,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const view = useRef<ViewInstance>(null);
  useLayoutEffect(() => {
    const control = view.current;
    return fleeting && control ? () => guardVacatedPlace(control) : undefined;
  }, [fleeting]);
  return (
    <Pressable
      ref={view}
      {...(repeatable && { dataSet: { repeatable } })}
      {...props}
      onPressIn={(event) => noteTouch(event, repeatable)}
      onPress={(event) => {
        if (admitPress(event, repeatable)) onPress?.(event);
      }}
    />
  );
}
