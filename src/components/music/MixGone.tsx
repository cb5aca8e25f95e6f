import type { ReactElement } from 'react';
import { leaveScreen } from '@/hooks/navigation';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Page } from '../ui/Page';

/** For an old link, or the browser's Forward button. */
export function MixGone(): ReactElement {
  return (
    <Page>
      <Header eyebrow="Music" title="Mix" onBack={leaveScreen} />
      <EmptyState icon="disc" message="This mix has been deleted. Its tracks are still on Music." />
    </Page>
  );
}
