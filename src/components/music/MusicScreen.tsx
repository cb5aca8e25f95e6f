import type { ReactElement } from 'react';
import { Masthead } from '../ui/Masthead';
import { Page } from '../ui/Page';

export function MusicScreen(): ReactElement {
  return (
    <Page>
      <Masthead eyebrow="Pull-Up Coach" title="Music" />
    </Page>
  );
}
