import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { groupDigits } from '@/lib/text';
import { importStopped } from '@/store/library/slice';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ImportOutcome } from './ImportOutcome';

/** An import's progress, and then what became of each file. */
export function ImportStatus(): ReactElement | null {
  const dispatch = useAppDispatch();
  const importing = useAppSelector(({ library }) => library.importing);
  const report = useAppSelector(({ library }) => library.importReport);
  if (!importing) return report && <ImportOutcome report={report} />;

  const { done, total, name, isStopping } = importing;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="label">
            {total === 0 ? 'Looking for music' : `Adding ${groupDigits(done + 1)} of ${groupDigits(total)}`}
          </Text>
          <Text variant="small" tone="quiet" numberOfLines={1}>
            {name}
          </Text>
        </View>
        <Button
          kind="secondary"
          label="Stop"
          disabled={isStopping}
          onPress={() => dispatch(importStopped())}
        />
      </View>
      <View
        accessible
        role="progressbar"
        aria-label="Adding tracks"
        aria-valuemin={0}
        aria-valuemax={Math.max(1, total)}
        aria-valuenow={done}
        className="h-1.5 overflow-hidden rounded-full bg-well"
      >
        <View
          className="h-full bg-strong"
          style={{ width: `${total === 0 ? 0 : ((done + 0.5) / total) * 100}%` }}
        />
      </View>
    </Card>
  );
}
