import type { ReactElement } from 'react';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { BackupFileButtons } from './BackupFileButtons';

export function BackupSection({ label = 'Backup' }: { label?: string }): ReactElement {
  return (
    <Section label={label}>
      <Card>
        <Text variant="small" tone="second">
          A backup is one file with your plans, workouts and settings. It lists your tracks, without their
          audio.
        </Text>
        <BackupFileButtons />
      </Card>
    </Section>
  );
}
