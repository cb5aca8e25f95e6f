import type { Step } from './step';

/** Format 1 had one max-effort track. Its tracks need no step: one without `gainDb` has its tags read again. */
export const v2Music: Step = {
  soundSettings: ({ maxEffort, ...settings }) => ({
    ...settings,
    ...(maxEffort ? { maxEffortTracks: [maxEffort] } : {}),
  }),
};
