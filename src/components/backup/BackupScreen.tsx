import type { ReactElement } from 'react';
import { leaveScreen } from '@/hooks/navigation';
import { Header } from '../ui/Header';
import { Page } from '../ui/Page';
import { BackupSection } from './BackupSection';

export function BackupScreen(): ReactElement {
  return (
    <Page>
      <Header eyebrow="Pull-Up Coach" title="Restore a backup" onBack={leaveScreen} />
      <BackupSection label="Where is it?" />
    </Page>
  );
}
