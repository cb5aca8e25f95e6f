import { createAction } from '@reduxjs/toolkit';

// What the audio engine reports, beyond the state in the slice.

/** A call, pulled headphones or the lock screen stopped the music. */
export const musicInterrupted = createAction('music/interrupted');

/** The call is over, or Play was pressed on a headset or the lock screen. */
export const musicWentOn = createAction('music/wentOn');

/** A rest, a warm-up or a hands-free set has run out. It comes on a locked phone too, while music plays. */
export const phaseEnded = createAction('music/phaseEnded');
