import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Playback } from '@/services/audio/types';
import type { Lowering } from '@/training/sound/cues';
import type { PlayerMemory, SoundSettings } from '@/types/music';
import { defineRules } from '../defineRules';
import { dataReplaced } from '../events';
import { playPressed, skipPressed, trackChosen } from './commands';

export const musicRules = defineRules('music', {
  playerChanged: ({ player }, change: Partial<PlayerMemory>) => ({ player: { ...player, ...change } }),
  soundSettingsChanged: ({ soundSettings }, change: Partial<SoundSettings>) => ({
    soundSettings: { ...soundSettings, ...change },
  }),
});

export const { playerChanged, soundSettingsChanged } = musicRules.actions;

interface SoundStatus extends Playback {
  /** The count of negatives that is open on the workout screen. */
  lowering: Lowering | null;
  /** Whether the device has a voice of its own. Null until words are first needed. */
  hasVoice: boolean | null;
  problem: string | null;
}

const initialState: SoundStatus = {
  isPlaying: false,
  positionSec: null,
  soloId: null,
  lowering: null,
  hasVoice: null,
  problem: null,
};

export const musicSlice = createSlice({
  name: 'music',
  initialState,
  reducers: {
    playbackChanged: (music, { payload }: PayloadAction<Playback>) => ({ ...music, ...payload }),
    loweringStarted: (music, { payload }: PayloadAction<Lowering>) => void (music.lowering = payload),
    loweringStopped: (music) => void (music.lowering = null),
    voiceSearched: (music, { payload }: PayloadAction<boolean>) => void (music.hasVoice = payload),
    soundFailed: (music, { payload }: PayloadAction<string>) => void (music.problem = payload),
    soundProblemClosed: (music) => void (music.problem = null),
  },
  extraReducers: (builder) => {
    for (const action of [playPressed, skipPressed, trackChosen, dataReplaced])
      builder.addCase(action, (music) => void (music.problem = null));
  },
});

export const {
  playbackChanged,
  loweringStarted,
  loweringStopped,
  voiceSearched,
  soundFailed,
  soundProblemClosed,
} = musicSlice.actions;
