import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { pausePressed, playPressed, skipPressed } from '@/store/music/commands';
import { IconButton } from '../ui/Button';

export function PlayButton({
  isMain = false,
  fleeting,
}: {
  isMain?: boolean;
  fleeting?: boolean;
}): ReactElement {
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector(({ music }) => music.isPlaying);
  return (
    <IconButton
      fleeting={fleeting}
      label={isPlaying ? 'Pause' : 'Play'}
      icon={isPlaying ? 'pause' : 'play'}
      kind={isMain ? 'primary' : 'secondary'}
      size={isMain ? 'large' : 'normal'}
      // A triangle looks centred a little right of the centre.
      className={isPlaying ? 'pl-0' : 'pl-1'}
      onPress={() => dispatch(isPlaying ? pausePressed() : playPressed())}
    />
  );
}

export function SkipButton({ direction, fleeting }: { direction: 1 | -1; fleeting?: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <IconButton
      fleeting={fleeting}
      repeatable
      label={direction === 1 ? 'Next track' : 'Previous track'}
      icon={direction === 1 ? 'skip-forward' : 'skip-back'}
      onPress={() => dispatch(skipPressed(direction))}
    />
  );
}
