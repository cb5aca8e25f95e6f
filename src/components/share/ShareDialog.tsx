import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { showToast } from '@/hooks/overlays';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { useAppDispatch } from '@/hooks/useStore';
import type { ShareableView, ShareOutcome } from '@/services/share/types';
import { shareAsImage, shareAsText } from '@/store/share/thunks';
import type { AppThunk } from '@/store/types';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { DialogButtons } from '../ui/DialogButtons';
import { Notice } from '../ui/Notice';

export interface Shareable {
  title: string;
  /** The image. Use plain views and text on a solid ground, since a browser captures a Skia canvas blank. */
  card: ReactElement;
  text: string;
  /** Without its extension. */
  imageName: string;
}

interface Props extends Shareable {
  onClose: () => void;
  /** Controls for what is shared. */
  children?: ReactNode;
}

const confirmations = {
  copied: 'Copied. Paste it into a message.',
  downloaded: 'Saved to your downloads.',
};

export function ShareDialog({ title, card, text, imageName, onClose, children }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const poster: ShareableView = useRef(null);
  const { busyWith, failure, run } = useAsyncTask();
  const isBusy = busyWith !== null;

  const send = (sharing: AppThunk<Promise<ShareOutcome>>): void =>
    run('Sharing', async () => {
      const outcome = await dispatch(sharing);
      if (outcome !== 'offered') showToast({ message: confirmations[outcome] });
      onClose();
    });

  return (
    <Dialog title={title} onClose={onClose}>
      <View className="overflow-hidden rounded-card">
        {/* Android drops a plain wrapper from the view tree, which would leave nothing to capture. */}
        <View ref={poster} collapsable={false}>
          {card}
        </View>
      </View>
      {children}
      {failure && (
        <Notice
          tone="danger"
          message={`That could not be shared. Try again, or the other way. (${failure.message})`}
        />
      )}
      <DialogButtons onCancel={onClose}>
        <Button
          label="Share as image"
          icon="image"
          disabled={isBusy}
          onPress={() => send(shareAsImage(poster, imageName))}
        />
        <Button
          label="Share as text"
          icon="type"
          kind="secondary"
          disabled={isBusy}
          onPress={() => send(shareAsText(text))}
        />
      </DialogButtons>
    </Dialog>
  );
}
