import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { importReportClosed, importStopped, type ImportReport } from '@/store/library/slice';
import { countOf, groupDigits } from '@/training/wording';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

function summaryOf({ total, added, relinked, alreadyListed, refused }: ImportReport): string {
  const left = total - added - relinked - alreadyListed - refused.length;
  return [
    added > 0 && `Added ${countOf(added, 'track')}.`,
    relinked > 0 && `Relinked ${countOf(relinked, 'track')}.`,
    alreadyListed > 0 && `${countOf(alreadyListed, 'file')} already in your list.`,
    refused.length > 0 && `${countOf(refused.length, 'file')} not added.`,
    left > 0 && `Stopped with ${countOf(left, 'file')} left.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function Outcome({ report }: { report: ImportReport }): ReactElement {
  const dispatch = useAppDispatch();
  const causes = [...new Set(report.refused.map(({ cause }) => cause))];
  const namesFor = (cause: string): string =>
    report.refused.flatMap((file) => (file.cause === cause ? file.name : [])).join(', ');
  return (
    <View role="alert" className="flex-row items-start gap-2.5 rounded-button bg-well pl-3">
      <View className="pt-3.5">
        {causes.length > 0 ? (
          <Icon name="alert-triangle" tone="caution" size={16} />
        ) : (
          <Icon name="check-circle" tone="passed" size={16} />
        )}
      </View>
      <View className="flex-1 gap-2 py-3">
        <Text variant="smallLabel">{summaryOf(report)}</Text>
        {causes.map((cause) => (
          <Text key={cause} variant="small" tone="second">{`${namesFor(cause)}: ${cause}`}</Text>
        ))}
      </View>
      <IconButton icon="x" label="Close report" onPress={() => dispatch(importReportClosed())} />
    </View>
  );
}

/** An import's progress, and then what became of each file. */
export function ImportStatus(): ReactElement | null {
  const dispatch = useAppDispatch();
  const importing = useAppSelector(({ library }) => library.importing);
  const report = useAppSelector(({ library }) => library.importReport);
  if (!importing) return report && <Outcome report={report} />;

  const { done, total, name, isStopping } = importing;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="label">{`Adding ${groupDigits(done + 1)} of ${groupDigits(total)}`}</Text>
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
        aria-valuemax={total}
        aria-valuenow={done}
        className="h-1.5 overflow-hidden rounded-full bg-well"
      >
        <View className="h-full bg-strong" style={{ width: `${((done + 0.5) / total) * 100}%` }} />
      </View>
    </Card>
  );
}
