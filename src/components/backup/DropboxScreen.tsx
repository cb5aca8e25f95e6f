import type { ReactElement } from 'react';
import { View } from 'react-native';
import { leaveScreen } from '@/hooks/navigation';
import { useDropbox } from '@/hooks/useDropbox';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { instantText } from '@/lib/text';
import { isDropboxSetUp } from '@/store/backup/dropbox';
import { selectHasDataToSave } from '@/store/backup/save';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Header } from '../ui/Header';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { Section } from '../ui/Section';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { RemoteBackupList } from './RemoteBackupList';
import { RestoreDialog } from './RestoreDialog';
import { UseFileInstead } from './UseFileInstead';

function DropboxPage(): ReactElement {
  const { connected, accountLabel, lastBackupAt } = useAppSelector(({ data }) => data.cloudLink);
  const hasData = useAppSelector(selectHasDataToSave);
  const { busyWith, failure, backups, listProblem, offer, ...actions } = useDropbox();
  const { connect, disconnect, backUp, reloadList, restore } = actions;
  const disabled = busyWith !== null;

  // In the footer, so that it shows however far down the list the trainee is.
  const progress = failure ? (
    <Notice tone="danger" message={failure.message}>
      {connected && <Button label="Retry" onPress={failure.retry} />}
    </Notice>
  ) : (
    busyWith !== null && !offer && <Spinner label={busyWith} />
  );

  return (
    <Page footer={progress}>
      <Header eyebrow="Backup" title="Dropbox" onBack={leaveScreen} />
      {connected ? (
        <Card>
          <View>
            <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
              {accountLabel}
            </Text>
            <Text variant="small" tone="quiet">
              {lastBackupAt ? `Last backup: ${instantText(lastBackupAt)}` : 'No backup from this device yet'}
            </Text>
          </View>
          {hasData && <Button icon="upload-cloud" label="Back up now" disabled={disabled} onPress={backUp} />}
          <Button kind="quiet" label="Disconnect" disabled={disabled} onPress={disconnect} />
        </Card>
      ) : (
        <Card>
          <Text tone="second">Keep backups in your Dropbox. The app sees only its own folder there.</Text>
          <Button label="Connect" disabled={disabled} onPress={connect} />
        </Card>
      )}
      {listProblem !== null &&
        (connected ? (
          <Notice tone="caution" message={`The list of your backups did not load. ${listProblem}`}>
            <Button kind="secondary" label="Retry" disabled={disabled} onPress={reloadList} />
          </Notice>
        ) : (
          <Notice tone="danger" message={listProblem} />
        ))}
      {connected && backups && (
        <Section label="In Dropbox">
          <RemoteBackupList backups={backups} disabled={disabled} onRestore={restore} />
        </Section>
      )}
      {offer && <RestoreDialog offer={offer} />}
    </Page>
  );
}

export function DropboxScreen(): ReactElement {
  if (useAppDispatch()(isDropboxSetUp())) return <DropboxPage />;
  return (
    <Page>
      <Header eyebrow="Backup" title="Dropbox" onBack={leaveScreen} />
      <UseFileInstead reason="Dropbox is not set up in this build." />
    </Page>
  );
}
