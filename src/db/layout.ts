import { sortEnrollments } from '@/training/enrollments';
import { z } from 'zod';
import { sortMixes } from '@/lib/music/mixes';
import { pageOfTrack, sortByRank } from '@/lib/music/trackOrder';
import { sortByStart, sortByTaken } from '@/lib/records';
import { cloudLinkSchema } from '@/types/cloudLink';
import { idSchema } from '@/types/fields';
import { mixSchema, playerSchema, soundSettingsSchema, trackSchema } from '@/types/music';
import { enrollmentSchema, planSchema } from '@/types/plan';
import { maxTestSchema, profileSchema } from '@/types/profile';
import { reminderSchema } from '@/types/reminder';
import { securitySchema } from '@/types/security';
import type { StoredData } from '@/types/storedData';
import { watchLinkSchema } from '@/types/watch';
import { liveWorkoutSchema, reopenPointSchema, sessionSchema } from '@/types/workout';

/** One value under one key. */
interface Single<T> {
  schema: z.ZodType<T>;
  empty: T;
}

/** A list split over keys, so that no write grows with it. */
interface Paged<T> {
  schema: z.ZodType<T>;
  pageOf(record: T): string;
  /** Restores the list's order after its pages are joined. */
  order?(records: T[]): T[];
}

type Layout = {
  [Name in keyof StoredData]: StoredData[Name] extends (infer Item)[]
    ? Paged<Item>
    : Single<StoredData[Name]>;
};

export type Part = Single<unknown> | Paged<unknown>;

const withDefaults = <T>(schema: z.ZodType<T>): Single<T> => ({ schema, empty: schema.parse({}) });

export const layout: Layout = {
  sessions: { schema: sessionSchema, pageOf: ({ localDate }) => localDate.slice(0, 7), order: sortByStart },
  plans: { schema: planSchema, pageOf: ({ id }) => id },
  enrollments: {
    schema: enrollmentSchema,
    pageOf: ({ startedAt }) => startedAt.slice(0, 4),
    order: sortEnrollments,
  },
  tests: {
    schema: maxTestSchema,
    pageOf: ({ takenAt }) => takenAt.slice(0, 4),
    order: sortByTaken,
  },
  deletedSessionIds: { schema: idSchema, pageOf: () => 'all' },
  reminders: { schema: reminderSchema, pageOf: () => 'all' },
  tracks: { schema: trackSchema, pageOf: pageOfTrack, order: sortByRank },
  mixes: { schema: mixSchema, pageOf: ({ id }) => id, order: sortMixes },
  liveWorkout: { schema: liveWorkoutSchema, empty: null },
  reopenPoint: { schema: reopenPointSchema, empty: null },
  player: withDefaults(playerSchema),
  soundSettings: withDefaults(soundSettingsSchema),
  security: withDefaults(securitySchema),
  cloudLink: withDefaults(cloudLinkSchema),
  watchLink: withDefaults(watchLinkSchema),
  setAsideSeen: { schema: z.int(), empty: 0 },
  // Last, so that a generation with a profile is known to be whole.
  profile: { schema: profileSchema, empty: null },
};

export const parts = Object.entries(layout) as [keyof StoredData, Part][];

export const emptyData = Object.fromEntries(
  parts.map(([name, part]) => [name, 'pageOf' in part ? [] : part.empty]),
) as unknown as StoredData;
