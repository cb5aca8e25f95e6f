import type { ReactNode } from 'react';

export interface ModalContent {
  label: string;
  /** For Android's Back button, and Escape. */
  onClose: () => void;
  children: ReactNode;
}
