import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useCoverUrl } from '@/hooks/useCoverUrl';
import type { Track } from '@/types/music';
import { Icon, type IconName } from '../ui/Icon';

interface Props {
  track: Track;
  size: number;
  /** Shown in place of the picture. */
  icon?: IconName;
}

export function Cover({ track, size, icon }: Props): ReactElement {
  const url = useCoverUrl(track);
  const square = { width: size, height: size };
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-input bg-well"
      style={square}
    >
      {url && !icon ? (
        <Image source={{ uri: url }} resizeMethod="resize" style={square} />
      ) : (
        <Icon name={icon ?? 'music'} tone={icon ? 'strong' : 'quiet'} size={Math.round(size * 0.4)} />
      )}
    </View>
  );
}
