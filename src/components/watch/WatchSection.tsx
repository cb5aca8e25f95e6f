import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { instantText } from '@/lib/text';
import { watchSyncAsked } from '@/store/watch/slice';
import type { Pairing } from '@/types/watch';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const wording: Record<Pairing | 'unknown', { status: string; advice: string }> = {
  unknown: { status: 'Looking for a watch', advice: 'This takes a moment.' },
  unsupported: {
    status: 'No watch paired',
    advice: 'The Android and iPhone apps work with Wear OS and Apple Watch.',
  },
  unpaired: {
    status: 'No watch paired',
    advice: 'Pair a watch with this phone and install Pull-Up Coach on it, to train without the phone.',
  },
  appMissing: { status: 'Watch paired', advice: 'Install Pull-Up Coach on the watch, then open it there.' },
  paired: { status: 'Watch paired', advice: 'Not synced yet. Open Pull-Up Coach on the watch.' },
};

export function WatchSection(): ReactElement {
  const dispatch = useAppDispatch();
  const { pairing, problem } = useAppSelector(({ watch }) => watch);
  const lastSyncAt = useAppSelector(({ data }) => data.watchLink.lastSyncAt);
  useEffect(() => void dispatch(watchSyncAsked()), [dispatch]);

  const { status, advice } = wording[pairing ?? 'unknown'];
  return (
    <Section label="Watch">
      <Card>
        <View className="flex-row items-center gap-3">
          <Icon name="watch" tone="second" />
          <View className="flex-1" aria-live="polite">
            <Text variant="label">{status}</Text>
            {!(pairing === 'paired' && lastSyncAt) && (
              <Text variant="small" tone="quiet">
                {advice}
              </Text>
            )}
            {lastSyncAt && (
              <Text variant="small" tone="quiet">
                {`Last synced ${instantText(lastSyncAt)}`}
              </Text>
            )}
          </View>
        </View>
        {problem && (
          <Notice tone="danger" message={problem}>
            <Button kind="secondary" label="Sync again" onPress={() => dispatch(watchSyncAsked())} />
          </Notice>
        )}
      </Card>
    </Section>
  );
}
