import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsLocked } from '@/store/lock/selectors';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted. For a plain question, call `ask` instead. */
export function Dialog({ title, onClose, children }: Props): ReactElement | null {
  // A modal is drawn above everything, the lock included.
  if (useAppSelector(selectIsLocked)) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          className="bg-scrim"
          contentContainerClassName="grow justify-center px-4 py-12"
        >
          <View className="w-full max-w-dialog gap-4 self-center rounded-dialog border border-hairline bg-card p-5">
            <Text variant="heading">{title}</Text>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
