import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Secret } from '@/types/security';
import { defineRules } from '../defineRules';

interface LockState {
  status: 'reading' | 'unreadable' | 'locked' | 'open';
  secret: Secret | null;
  /** What went wrong with the keychain or the sensor. */
  problem: string | null;
  /** False in the app switcher and under a system prompt. */
  isActive: boolean;
}

const initialState: LockState = { status: 'reading', secret: null, problem: null, isActive: true };

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    secretRead: (lock, { payload: secret }: PayloadAction<Secret | null>) =>
      // A slow second read must not undo what has happened since the first.
      lock.status === 'reading' || lock.status === 'unreadable'
        ? { ...lock, status: secret ? 'locked' : 'open', secret, problem: null }
        : lock,
    secretUnreadable: (lock, { payload: problem }: PayloadAction<string>) =>
      lock.secret || lock.status === 'open' ? lock : { ...lock, status: 'unreadable', problem },
    secretChanged: (lock, { payload: secret }: PayloadAction<Secret | null>) => ({
      ...lock,
      secret,
      status: secret ? lock.status : 'open',
      problem: null,
    }),
    lockFaulted: (lock, { payload }: PayloadAction<string>) => void (lock.problem = payload),
    locked: (lock) => (lock.secret ? { ...lock, status: 'locked' } : lock),
    unlocked: (lock) => ({ ...lock, status: 'open' }),
    activeChanged: (lock, { payload }: PayloadAction<boolean>) => void (lock.isActive = payload),
  },
});

export const lockRules = defineRules('lock', {
  biometricsSwitched: ({ security }, biometricEnabled: boolean) =>
    security.biometricEnabled === biometricEnabled ? {} : { security: { biometricEnabled } },
});

export const { secretRead, secretUnreadable, secretChanged, lockFaulted, locked, unlocked, activeChanged } =
  lockSlice.actions;
export const { biometricsSwitched } = lockRules.actions;
