import { useId, useLayoutEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { Modal, Platform, View } from 'react-native';
import { createObservable } from '@/lib/observable';
import type { ModalContent } from './modalContent';

// UIKit presents one modal at a time, and may refuse one while another is closing. So phones have a single
// Modal, which draws the latest of the open dialogs.

const openDialogs = createObservable<ReadonlyMap<string, ModalContent>>(new Map());

function update(id: string, content: ModalContent | null): void {
  const next = new Map(openDialogs.get());
  if (content) next.set(id, content);
  else next.delete(id);
  openDialogs.set(next);
}

/** Its children are drawn by `ModalHost`, outside any screen, so they cannot use a route's hooks. */
export function InModal(content: ModalContent): null {
  const id = useId();
  useLayoutEffect(() => update(id, content), [id, content]);
  useLayoutEffect(() => () => update(id, null), [id]);
  return null;
}

export function ModalHost(): ReactElement {
  const dialogs = [...useSyncExternalStore(openDialogs.subscribe, openDialogs.get)];
  const top = dialogs.at(-1)?.[1];
  // Only iOS reports the end of a dismissal, and only iOS needs it waited for.
  const [stage, setStage] = useState<'away' | 'shown' | 'leaving'>('away');
  if (stage === 'shown' && !top) setStage(Platform.OS === 'ios' ? 'leaving' : 'away');
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={top !== undefined && stage !== 'leaving'}
      aria-label={top?.label}
      onShow={() => setStage('shown')}
      onDismiss={() => setStage('away')}
      onRequestClose={() => top?.onClose()}
    >
      {/* One that lies beneath another stays mounted, so that it keeps what was typed. */}
      {dialogs.map(([id, content]) => (
        <View key={id} style={{ flex: 1, display: content === top ? 'flex' : 'none' }}>
          {content.children}
        </View>
      ))}
    </Modal>
  );
}
