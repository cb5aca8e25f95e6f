import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { leaveScreen } from '@/hooks/navigation';
import { useAppDispatch } from '@/hooks/useStore';
import { useWifiBackup } from '@/hooks/useWifiBackup';
import { canShareOverWifi } from '@/store/backup/wifi';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { RestoreDialog } from './RestoreDialog';
import { UseFileInstead } from './UseFileInstead';

function Directions({ url, code }: { url: string; code: string }): ReactElement {
  // A phone that went to sleep would stop sharing.
  useKeepAwake();
  return (
    <View className="gap-3">
      <Card>
        <Text tone="second">1. Open this address in a browser on the same Wi-Fi.</Text>
        <Text selectable variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {url}
        </Text>
      </Card>
      <Card>
        <Text tone="second">2. Enter this code, then download or upload a backup.</Text>
        <Text variant="largeFigure" aria-label={`Code: ${[...code].join(' ')}`}>
          {`${code.slice(0, 3)} ${code.slice(3)}`}
        </Text>
      </Card>
      <Notice message="Sharing stops when you leave this screen, or after 10 minutes. It is not encrypted, so use a network that you trust." />
    </View>
  );
}

function Sharing(): ReactElement {
  const { status, offer, restart } = useWifiBackup();
  switch (status?.phase) {
    case 'serving':
      return (
        <>
          <Directions url={status.url} code={status.code} />
          {offer && <RestoreDialog offer={offer} />}
        </>
      );
    case 'noWifi':
      return <EmptyState icon="wifi-off" message="Connect to Wi-Fi to use this." />;
    case 'denied':
      return (
        <EmptyState icon="slash" message="Allow this app to use the local network, then start again.">
          <Button label="Open settings" onPress={() => void Linking.openSettings()} />
          <Button kind="secondary" label="Start again" onPress={restart} />
        </EmptyState>
      );
    case 'stopped':
      return (
        <EmptyState icon="pause-circle" message={status.reason}>
          <Button label="Start again" onPress={restart} />
        </EmptyState>
      );
    default:
      return <Spinner label="Starting" />;
  }
}

export function WifiScreen(): ReactElement {
  const canShare = useAppDispatch()(canShareOverWifi());
  return (
    <Page>
      <Header eyebrow="Backup" title="Wi-Fi backup" onBack={leaveScreen} />
      {canShare ? (
        <Sharing />
      ) : (
        <UseFileInstead reason="Wi-Fi backup needs the phone app, since a browser cannot accept connections." />
      )}
    </Page>
  );
}
