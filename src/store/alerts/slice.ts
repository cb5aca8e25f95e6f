import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AlertAccess } from '@/services/alerts/types';

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: { access: null as AlertAccess | null, hasFailed: false },
  reducers: {
    accessChecked: (alerts, { payload }: PayloadAction<AlertAccess>) => void (alerts.access = payload),
    schedulingEnded: (alerts, { payload }: PayloadAction<{ hasFailed: boolean }>) =>
      void (alerts.hasFailed = payload.hasFailed),
  },
});

export const { accessChecked, schedulingEnded } = alertsSlice.actions;
