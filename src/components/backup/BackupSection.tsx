import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { Card, Hairline } from '../ui/Card';
import { LinkRow } from '../ui/Rows';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { BackupFileButtons } from './BackupFileButtons';
import { UndoRestore } from './UndoRestore';

export function BackupSection({ label = 'Backup' }: { label?: string }): ReactElement {
  const { connected, accountLabel } = useAppSelector(({ data }) => data.cloudLink);
  return (
    <Section label={label}>
      <Card>
        <Text variant="small" tone="second">
          A backup is one file with your plans, workouts and settings. It lists your tracks, without their
          audio.
        </Text>
        <BackupFileButtons />
        <UndoRestore />
        <Hairline />
        <LinkRow
          icon="wifi"
          label="Wi-Fi backup"
          detail="With a browser on your network"
          onPress={() => router.push('/backup/wifi')}
        />
        <Hairline />
        <LinkRow
          icon="cloud"
          label="Dropbox"
          detail={connected ? accountLabel : 'Not connected'}
          onPress={() => router.push('/backup/dropbox')}
        />
      </Card>
    </Section>
  );
}
