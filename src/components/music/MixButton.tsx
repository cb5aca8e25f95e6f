import { useState, type ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { IconButton } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { MixChoices } from './MixChoices';

/** Changes the mix without leaving the screen. Absent until there is a mix to change to. */
export function MixButton(): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const hasMixes = useAppSelector(({ data }) => data.mixes.some(({ trackIds }) => trackIds.length > 0));
  if (!hasMixes) return null;
  const close = (): void => setIsOpen(false);
  return (
    <>
      <IconButton fleeting icon="disc" label="Change mix" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title="What plays" hasCloseButton onClose={close}>
          <MixChoices onChosen={close} />
        </Dialog>
      )}
    </>
  );
}
