import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { tracksOfMix } from '@/lib/music/mixes';
import { ALL_TRACKS, sortByName } from '@/lib/music/mixNames';
import { mixChosen } from '@/store/library/rules';
import { selectMixes, selectPlayingMix, selectTracks } from '@/store/library/selectors';
import type { Mix } from '@/types/music';
import { onSpaceKey } from '../ui/spaceKey';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CheckMark } from './CheckMark';
import { countAndLength } from './wording';

interface Props {
  onChosen?: () => void;
  /** Drawn at the end of a mix's row. */
  renderAction?: (mix: Mix) => ReactNode;
}

/** Chooses what plays: all tracks, or one mix. */
export function MixChoices({ onChosen, renderAction }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const allTracks = useAppSelector(selectTracks);
  const mixes = sortByName(useAppSelector(selectMixes));
  const playing = useAppSelector(selectPlayingMix);
  return (
    <View role="radiogroup" aria-label="What plays">
      {[undefined, ...mixes].map((mix) => {
        const tracks = tracksOfMix(allTracks, mix);
        const isEmpty = mix !== undefined && tracks.length === 0;
        const choose = (): void => {
          dispatch(mixChosen(mix?.id ?? null));
          onChosen?.();
        };
        return (
          <View
            key={mix?.id ?? ''}
            className={`flex-row items-center ${mix ? 'border-t border-hairline' : ''}`}
          >
            <Touchable
              role="radio"
              aria-checked={mix === playing}
              disabled={isEmpty}
              onPress={choose}
              {...(!isEmpty && onSpaceKey(choose))}
              className="flex-1 flex-row items-center gap-3 py-3 active:opacity-60"
            >
              <CheckMark isChecked={mix === playing} className={isEmpty ? 'opacity-40' : 'opacity-100'} />
              <View className="flex-1">
                <Text variant="label" tone={isEmpty ? 'quiet' : 'strong'}>
                  {mix?.name ?? ALL_TRACKS}
                </Text>
                <Text variant="small" tone="quiet">
                  {countAndLength(tracks)}
                </Text>
              </View>
            </Touchable>
            {mix && renderAction?.(mix)}
          </View>
        );
      })}
    </View>
  );
}
