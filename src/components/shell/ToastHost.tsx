import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { showToast, useOverlay, type Toast } from '@/hooks/overlays';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Button, IconButton } from '../ui/Button';
import { AboveFooter } from '../ui/Page';
import { Text } from '../ui/Text';

function ToastBar({ message, action }: Toast): ReactElement | null {
  if (!useIsFocused()) return null;
  return (
    <View className="w-full max-w-column self-center px-4 py-1.5">
      <View
        role="status"
        className="flex-row flex-wrap items-center justify-end gap-x-2 rounded-button bg-strong py-1 pl-4 pr-1"
      >
        <Text
          variant="small"
          tone="page"
          maxFontSizeMultiplier={1.4}
          className="grow basis-[7rem] py-2 web:text-[length:min(0.875rem,6vw)] web:leading-[1.4]"
        >
          {message}
        </Text>
        {action && (
          <Button
            fleeting
            label={action.label}
            onPress={() => {
              showToast(null);
              action.run();
            }}
          />
        )}
        <IconButton fleeting kind="primary" icon="x" label="Dismiss" onPress={() => showToast(null)} />
      </View>
    </View>
  );
}

function CurrentToast(): ReactElement | null {
  const toast = useOverlay('toast');
  return toast && <ToastBar {...toast} />;
}

// The context's value never changes, so a toast does not render the pages again.
const currentToast = <CurrentToast />;

/** The open page makes room for a toast above its footer, so the toast covers nothing and the footer stays put. */
export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const toast = useOverlay('toast');
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => showToast(null), toast.action ? 12_000 : 5000);
    return () => clearTimeout(timer);
  }, [toast]);
  return <AboveFooter value={currentToast}>{children}</AboveFooter>;
}
