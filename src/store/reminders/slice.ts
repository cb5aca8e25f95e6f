import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const remindersSlice = createSlice({
  name: 'reminders',
  /** Why the system refused to schedule the reminders, the last time it was asked. */
  initialState: { problem: null as string | null },
  reducers: {
    reconcileEnded: (state, { payload }: PayloadAction<string | null>) => void (state.problem = payload),
    reconcileRequested: (state) => state,
  },
});

export const { reconcileEnded, reconcileRequested } = remindersSlice.actions;
