import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '@/services';
import type { rootReducer } from './reducer';

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

export interface EffectContext {
  listen: TypedStartListening<RootState, AppDispatch, Services>;
  dispatch: AppDispatch;
  getState: () => RootState;
  services: Services;
}

/** Runs once for each store, before any data is loaded and without any screen. */
export type Effects = (context: EffectContext) => void;
