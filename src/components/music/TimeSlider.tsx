import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { minutesAndSeconds } from '@/lib/text';
import { Text } from '../ui/Text';
import { SlideControl } from './SlideControl';

interface Props {
  label: string;
  seconds: number;
  durationSec: number;
  onChoose: (seconds: number) => void;
}

/** A point in a track. While the thumb is held, it shows that point instead of `seconds`. */
export function TimeSlider({ label, seconds, durationSec, onChoose }: Props): ReactElement {
  const [heldSec, setHeldSec] = useState<number | null>(null);
  const lengthSec = Math.round(durationSec);
  const shownSec = heldSec ?? seconds;
  const [time, length] = [minutesAndSeconds(shownSec), minutesAndSeconds(lengthSec)];
  return (
    <View>
      <View className="flex-row">
        <SlideControl
          label={label}
          value={shownSec}
          valueText={`${time} of ${length}`}
          max={lengthSec}
          step={1}
          onSlide={setHeldSec}
          onSettle={(chosenSec) => {
            onChoose(chosenSec);
            setHeldSec(null);
          }}
        />
      </View>
      <View aria-hidden className="pointer-events-none -mt-2 flex-row justify-between">
        <Text variant="smallFigure" tone="second">
          {time}
        </Text>
        <Text variant="smallFigure" tone="quiet">
          {length}
        </Text>
      </View>
    </View>
  );
}
