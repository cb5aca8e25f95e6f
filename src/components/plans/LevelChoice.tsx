import type { ReactElement } from 'react';
import { View } from 'react-native';
import { levels } from '@/data/levels';
import { levelCaution } from '@/training/fitting/planWording';
import { levelSchema, type Level } from '@/types/plan';
import { Notice } from '../ui/Notice';
import { Segments } from '../ui/Segments';

const options = levelSchema.options.map((value) => ({ value, label: levels[value].name }));

export interface LevelProps {
  /** The tested max. */
  reps: number;
  level: Level;
  onChange: (level: Level) => void;
}

export function LevelChoice({ reps, level, onChange }: LevelProps): ReactElement {
  const caution = levelCaution(level, reps);
  return (
    <View className="gap-3">
      <Segments label="Level" options={options} value={level} onChange={onChange} />
      <View aria-live="polite">{caution !== null && <Notice tone="caution" message={caution} />}</View>
    </View>
  );
}
