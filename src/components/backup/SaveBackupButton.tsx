import type { ReactElement } from 'react';

export function SaveBackupButton(): ReactElement | null {
  return null;
}
