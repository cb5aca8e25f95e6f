import type { ReactElement } from 'react';
import { goBack } from '@/hooks/navigation';
import { Masthead } from '../ui/Masthead';
import { Page } from '../ui/Page';
import { BackupSection } from './BackupSection';

export function BackupScreen(): ReactElement {
  return (
    <Page>
      <Masthead eyebrow="Pull-Up Coach" title="Restore a backup" onBack={goBack} />
      <BackupSection label="Where is it?" />
    </Page>
  );
}
