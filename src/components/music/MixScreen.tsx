import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { leaveScreen } from '@/hooks/navigation';
import { showToast } from '@/hooks/overlays';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { mixChosen, mixDeleted, mixSaved } from '@/store/library/rules';
import { selectMix, selectTracksOfMix } from '@/store/library/selectors';
import type { Mix, Track } from '@/types/music';
import { Button, IconButton } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { MenuRow } from './MenuRow';
import { MixGone } from './MixGone';
import { MixNameDialog } from './MixNameDialog';
import { TrackBrowser } from './TrackBrowser';
import { countAndLength } from './wording';

function MixHeader({ mix, tracks }: { mix: Mix; tracks: Track[] }): ReactElement {
  const dispatch = useAppDispatch();
  const isChosen = useAppSelector(({ data }) => data.player.mixId === mix.id);
  const [dialog, setDialog] = useState<'menu' | 'rename' | null>(null);
  const close = (): void => setDialog(null);
  const fill = (): void => router.push({ pathname: '/music/fill-mix', params: { mixId: mix.id } });

  function deleteMix(): void {
    close();
    leaveScreen();
    dispatch(mixDeleted(mix.id));
    const undo = (): void => {
      dispatch(mixSaved(mix));
      if (isChosen) dispatch(mixChosen(mix.id));
    };
    showToast({
      message: `Deleted “${mix.name}”. Its tracks stay in your list.`,
      action: { label: 'Undo', run: undo },
    });
  }

  return (
    <>
      <Header
        eyebrow={isChosen && tracks.length > 0 ? 'Your workout mix' : 'Mix'}
        title={mix.name}
        subtitle={countAndLength(tracks)}
        onBack={leaveScreen}
        actions={
          <IconButton
            icon="more-vertical"
            label="Mix options"
            className="-mr-2"
            onPress={() => setDialog('menu')}
          />
        }
      />
      {tracks.length === 0 ? (
        <EmptyState icon="disc" message="Fill it with the tracks that you like to train to.">
          <Button icon="plus" label="Choose tracks" onPress={fill} />
        </EmptyState>
      ) : (
        <View className="flex-row flex-wrap gap-2">
          <Button kind="secondary" icon="plus" label="Choose tracks" className="grow" onPress={fill} />
          {!isChosen && (
            <Button label="Use for workouts" className="grow" onPress={() => dispatch(mixChosen(mix.id))} />
          )}
        </View>
      )}
      {dialog === 'menu' && (
        <Dialog title={mix.name} hasCloseButton onClose={close}>
          <View>
            <MenuRow icon="edit-2" label="Rename mix" onPress={() => setDialog('rename')} />
            <MenuRow icon="trash-2" label="Delete mix" tone="danger" onPress={deleteMix} />
          </View>
        </Dialog>
      )}
      {dialog === 'rename' && <MixNameDialog mix={mix} onClose={close} />}
    </>
  );
}

export function MixScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const mix = useAppSelector((state) => selectMix(state, id));
  const tracks = useAppSelector((state) => selectTracksOfMix(state, id));
  if (!mix) return <MixGone />;
  return <TrackBrowser tracks={tracks} mixId={id} header={<MixHeader mix={mix} tracks={tracks} />} />;
}
