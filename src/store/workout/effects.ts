import { createAction, isAnyOf } from '@reduxjs/toolkit';
import type { Effects } from '../types';
import { setLogged } from './rules';

export const repCounted = createAction('workout/repCounted');

export const workoutEffects: Effects = ({ listen, getState, services: { haptics } }) => {
  listen({
    matcher: isAnyOf(repCounted, setLogged),
    effect: async (action) => {
      if (getState().data.soundSettings.vibration)
        await (setLogged.match(action) ? haptics.confirm() : haptics.tick());
    },
  });
};
