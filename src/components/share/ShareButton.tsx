import { useState, type ReactElement } from 'react';
import { showToast } from '@/hooks/overlays';
import type { Session } from '@/types/workout';
import { Button } from '../ui/Button';
import type { Shareable } from './ShareDialog';

type Dialogs = typeof import('./dialogs');

type Props = { className?: string } & ({ session: Session } | { shareable: Shareable });

/** Shares a workout, or any other card. The dialogs load with the first tap. */
export function ShareButton({ className, ...subject }: Props): ReactElement {
  const [dialogs, setDialogs] = useState<Dialogs | null>(null);
  const close = (): void => setDialogs(null);
  const open = (): void =>
    void import('./dialogs').then(setDialogs, () =>
      showToast({ message: 'Sharing did not load. Check your connection and try again.' }),
    );
  return (
    <>
      <Button label="Share" icon="share" kind="secondary" className={className} onPress={open} />
      {dialogs &&
        ('session' in subject ? (
          <dialogs.WorkoutShareDialog session={subject.session} onClose={close} />
        ) : (
          <dialogs.ShareDialog {...subject.shareable} onClose={close} />
        ))}
    </>
  );
}
