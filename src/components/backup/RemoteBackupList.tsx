import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { instantText } from '@/lib/text';
import type { RemoteBackup } from '@/types/cloudLink';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';

const ROWS_AT_A_TIME = 20;

interface Props {
  backups: RemoteBackup[];
  disabled: boolean;
  onRestore: (name: string) => void;
}

export function RemoteBackupList({ backups, disabled, onRestore }: Props): ReactElement {
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  if (backups.length === 0) return <EmptyState icon="cloud" message="No backups in this Dropbox yet." />;
  return (
    <Card>
      {backups.slice(0, shown).map(({ name, modifiedAt }) => (
        <View key={name} className="flex-row flex-wrap items-center gap-2">
          <View className="max-w-full grow basis-[9rem]">
            <Text variant="label">{instantText(modifiedAt)}</Text>
            <Text variant="tiny" tone="quiet" numberOfLines={1}>
              {name}
            </Text>
          </View>
          <Button
            kind="secondary"
            label="Restore"
            spokenLabel={`Restore the backup of ${instantText(modifiedAt)}`}
            disabled={disabled}
            onPress={() => onRestore(name)}
          />
        </View>
      ))}
      {backups.length > shown && (
        <Button kind="quiet" label="Show older" onPress={() => setShown(shown + ROWS_AT_A_TIME)} />
      )}
    </Card>
  );
}
