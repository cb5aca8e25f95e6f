import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PlayerMemory, SoundSettings } from '@/types/music';
import { defineRules } from '../defineRules';
import { dataReplaced } from '../events';

export const musicRules = defineRules('music', {
  playerChanged: ({ player }, change: Partial<PlayerMemory>) => ({ player: { ...player, ...change } }),
  soundSettingsChanged: ({ soundSettings }, change: Partial<SoundSettings>) => ({
    soundSettings: { ...soundSettings, ...change },
  }),
});

export const { playerChanged, soundSettingsChanged } = musicRules.actions;

interface MusicStatus {
  isPlaying: boolean;
  /** Whole seconds into the track being heard. Null until it plays, when the stored position holds. */
  positionSec: number | null;
  /** The track on the second player, while the queue waits. */
  soloId: string | null;
  isUnderCue: boolean;
  isFadingOut: boolean;
}

const initialState: MusicStatus = {
  isPlaying: false,
  positionSec: null,
  soloId: null,
  isUnderCue: false,
  isFadingOut: false,
};

export const musicSlice = createSlice({
  name: 'music',
  initialState,
  reducers: {
    musicChanged: (music, { payload }: PayloadAction<Partial<MusicStatus>>) =>
      void Object.assign(music, payload),
  },
  extraReducers: (builder) => builder.addCase(dataReplaced, () => initialState),
});

export const { musicChanged } = musicSlice.actions;
