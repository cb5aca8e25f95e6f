import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { importFolder, importTracks } from '@/store/library/importTracks';
import { Button, IconButton } from '../ui/Button';

/** On a narrower screen the worded button would push the header onto a second row. */
const WORDED_FROM_WIDTH = 375;

/** `compact` fits them beside a title, above a list that has main actions of its own. */
export function AddButtons({ compact = false }: { compact?: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const isBusy = useAppSelector(({ library }) => library.importing !== null);
  const isNarrow = useWindowDimensions().width < WORDED_FROM_WIDTH;
  const [TracksButton, FolderButton] = [
    compact && isNarrow ? IconButton : Button,
    compact ? IconButton : Button,
  ];
  return (
    <View className="max-w-full flex-row flex-wrap items-center justify-center gap-2">
      <TracksButton
        kind={compact ? 'secondary' : 'primary'}
        icon="plus"
        label="Add tracks"
        disabled={isBusy}
        onPress={() => dispatch(importTracks())}
      />
      <FolderButton
        kind="secondary"
        icon="folder-plus"
        label="Add folder"
        disabled={isBusy}
        onPress={() => dispatch(importFolder())}
      />
    </View>
  );
}
