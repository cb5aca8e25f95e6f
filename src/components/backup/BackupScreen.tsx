import type { ReactElement } from 'react';
import { leaveScreen } from '@/hooks/navigation';
import { Masthead } from '../ui/Masthead';
import { Page } from '../ui/Page';
import { BackupSection } from './BackupSection';

export function BackupScreen(): ReactElement {
  return (
    <Page>
      <Masthead eyebrow="Pull-Up Coach" title="Restore a backup" onBack={leaveScreen} />
      <BackupSection label="Where is it?" />
    </Page>
  );
}
