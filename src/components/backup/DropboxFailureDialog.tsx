import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { unseenFailureSet } from '@/store/dropbox/slice';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';

/** A dialog, since a toast would run out unseen while the app is locked or in the background. */
export function DropboxFailureDialog(): ReactElement | null {
  const dispatch = useAppDispatch();
  const failure = useAppSelector(({ dropbox }) => dropbox.unseenFailure);
  if (!failure) return null;
  const close = (): void => void dispatch(unseenFailureSet(null));
  return (
    <Dialog title={failure.title} onClose={close}>
      <Text tone="second">{failure.message}</Text>
      <Button label="OK" onPress={close} />
    </Dialog>
  );
}
