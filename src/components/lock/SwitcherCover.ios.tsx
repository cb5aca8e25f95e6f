import type { ReactElement } from 'react';
import { FullWindowOverlay } from 'react-native-screens';
import { CoverSheet } from './CoverSheet';

/** Drawn on the window itself, so that it covers an open dialog too. */
export function SwitcherCover(): ReactElement {
  return (
    <FullWindowOverlay>
      <CoverSheet />
    </FullWindowOverlay>
  );
}
