import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { WifiStatus } from '@/services/wifi/types';
import type { CloudLink } from '@/types/cloudLink';
import { defineRules } from '../defineRules';

export const backupRules = defineRules('backup', {
  cloudLinkChanged: ({ cloudLink }, change: Partial<CloudLink>) => ({
    cloudLink: { ...cloudLink, ...change },
  }),
});

/** `wifi` is null while its screen is closed. */
const initialState: { wifi: WifiStatus | null } = { wifi: null };

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    wifiChanged: (_backup, { payload }: PayloadAction<WifiStatus | null>) => ({ wifi: payload }),
  },
});

export const { cloudLinkChanged } = backupRules.actions;
export const { wifiChanged } = backupSlice.actions;
