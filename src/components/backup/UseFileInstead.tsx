import type { ReactElement } from 'react';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { BackupFileButtons } from './BackupFileButtons';

export function UseFileInstead({ reason }: { reason: string }): ReactElement {
  return (
    <Card>
      <Notice message={`${reason} A backup file holds the same data.`} />
      <BackupFileButtons />
    </Card>
  );
}
