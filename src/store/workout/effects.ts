import { createAction } from '@reduxjs/toolkit';
import { buzz } from '../haptics';
import type { Effects } from '../types';
import { setLogged } from './rules';

export const repCounted = createAction('workout/repCounted');

export const workoutEffects: Effects = ({ listen, dispatch }) => {
  listen({ actionCreator: repCounted, effect: () => dispatch(buzz('tick')) });
  listen({ actionCreator: setLogged, effect: () => dispatch(buzz('confirm')) });
};
