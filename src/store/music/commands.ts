import { createAction } from '@reduxjs/toolkit';

// What the controls ask of the player. `effects.ts` carries them out.

export const playPressed = createAction('music/playPressed');
export const pausePressed = createAction('music/pausePressed');
export const skipPressed = createAction<1 | -1>('music/skipPressed');
export const trackChosen = createAction<string>('music/trackChosen');
export const positionChosen = createAction<number>('music/positionChosen');

/** Plays a track from a point on the second player, as a trial. Null ends it. */
export const previewAsked = createAction<{ trackId: string; startSec: number } | null>('music/previewAsked');
