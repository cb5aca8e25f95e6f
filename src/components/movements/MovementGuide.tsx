import type { ReactElement } from 'react';
import { View } from 'react-native';
import { movementGuides } from '@/data/movementGuides';
import { movements } from '@/data/movements';
import type { Band, Exercise } from '@/types/plan';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { PoseDrawing } from './PoseDrawing';
import { poses } from './poses';

export function MovementGuide({
  movement,
  band,
  onClose,
}: {
  movement: Exercise;
  band?: Band;
  onClose: () => void;
}): ReactElement {
  const { purpose, frames, cues, warning } = movementGuides[movement];
  return (
    <Dialog title={movements[movement].name} onClose={onClose} hasCloseButton>
      <View
        accessible
        role="img"
        aria-label={`Drawing: ${frames.join(', then ')}`}
        className="flex-row flex-wrap justify-center gap-1 rounded-card bg-well p-2"
      >
        {poses[movement].map((pose, index) => (
          <View key={index} className="shrink grow basis-[4rem] gap-1">
            <PoseDrawing pose={pose} band={band} height={pose.scene === 'row' ? 100 : 156} />
            <Text variant="tiny" tone="second" className="text-center">
              {frames[index]}
            </Text>
          </View>
        ))}
      </View>
      <Text tone="second">{purpose}</Text>
      <View className="gap-2">
        {cues.map((cue, index) => (
          <View key={cue} className="flex-row items-baseline gap-3">
            <Text variant="smallFigure" tone="quiet">
              {index + 1}
            </Text>
            <Text className="flex-1">{cue}</Text>
          </View>
        ))}
      </View>
      {warning !== undefined && <Notice tone="caution" message={warning} />}
    </Dialog>
  );
}
