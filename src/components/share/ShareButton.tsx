import { useState, type ComponentType, type ReactElement } from 'react';
import { showToast } from '@/hooks/overlays';
import type { Session } from '@/types/workout';
import { Button } from '../ui/Button';
import type { ShareDialogProps } from './ShareDialog';

export function ShareButton({ session, className }: { session: Session; className?: string }): ReactElement {
  const [opened, setOpened] = useState<{ ShareDialog: ComponentType<ShareDialogProps> } | null>(null);
  const open = (): void =>
    void import('./ShareDialog').then(setOpened, () =>
      showToast({ message: 'Sharing did not load. Check your connection and try again.' }),
    );
  return (
    <>
      <Button label="Share" icon="share" kind="secondary" className={className} onPress={open} />
      {opened && <opened.ShareDialog session={session} onClose={() => setOpened(null)} />}
    </>
  );
}
