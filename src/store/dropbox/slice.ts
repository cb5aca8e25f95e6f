import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A failure that came when the Dropbox screen was not open to show it. */
interface UnseenFailure {
  title: string;
  message: string;
}

const initialState: { unseenFailure: UnseenFailure | null } = { unseenFailure: null };

export const dropboxSlice = createSlice({
  name: 'dropbox',
  initialState,
  reducers: {
    unseenFailureSet: (_dropbox, { payload }: PayloadAction<UnseenFailure | null>) => ({
      unseenFailure: payload,
    }),
  },
});

export const { unseenFailureSet } = dropboxSlice.actions;
