import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsLocked } from '@/store/lock/selectors';
import { IconButton } from './Button';
import { InModal } from './modal';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  /** For a dialog with no action of its own. The button is beside the title, so that it needs no scrolling to reach. */
  hasCloseButton?: boolean;
  children: ReactNode;
}

const MARGIN = 48;

/** Open for as long as it is mounted. For a plain question, call `ask` instead. */
export function Dialog({ title, onClose, hasCloseButton, children }: Props): ReactElement | null {
  const { top, bottom } = useSafeAreaInsets();
  // A modal is drawn above everything, the lock included.
  if (useAppSelector(selectIsLocked)) return null;
  return (
    <InModal label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          className="bg-scrim"
          contentContainerClassName="grow justify-center px-4"
          contentContainerStyle={{
            paddingTop: Math.max(MARGIN, top + 12),
            paddingBottom: Math.max(MARGIN, bottom + 12),
          }}
        >
          <View className="w-full max-w-dialog gap-4 self-center rounded-dialog border border-hairline bg-card p-5">
            <View className="flex-row items-start gap-2">
              <Text variant="heading" className="flex-1">
                {title}
              </Text>
              {hasCloseButton && <IconButton icon="x" label="Close" className="-m-2" onPress={onClose} />}
            </View>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </InModal>
  );
}
