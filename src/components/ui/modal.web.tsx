import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import type { ModalContent } from './modalContent';

/** In a browser each dialog has its own Modal, which takes the keyboard's focus and gives it back. */
export function InModal({ label, onClose, children }: ModalContent): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

export const ModalHost = (): null => null;
