import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { showToast, useOverlay } from '@/hooks/overlays';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Button, IconButton } from '../ui/Button';
import { Text } from '../ui/Text';

const CLEAR_OF_BOTTOM_BAR = 88;

export function ToastHost(): ReactElement | null {
  const toast = useOverlay('toast');
  const { bottom } = useSafeAreaInsets();

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => showToast(null), toast.action ? 12_000 : 5000);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View
      className="absolute inset-x-0 items-center px-4"
      style={{ bottom: bottom + CLEAR_OF_BOTTOM_BAR, pointerEvents: 'box-none' }}
    >
      <View
        role="status"
        className="w-full max-w-dialog flex-row flex-wrap items-center justify-end gap-x-2 rounded-button bg-strong py-1 pl-4 pr-1"
      >
        <Text variant="small" tone="page" className="grow basis-[6rem] py-2">
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            onPress={() => {
              showToast(null);
              action.run();
            }}
          />
        )}
        <IconButton kind="primary" icon="x" label="Dismiss" onPress={() => showToast(null)} />
      </View>
    </View>
  );
}
