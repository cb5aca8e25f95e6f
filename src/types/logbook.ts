import type { Enrollment, Plan } from './plan';
import type { MaxTest, Profile } from './profile';
import type { LiveWorkout, ReopenPoint, Session } from './workout';

/** All that the training rules read and change. Dated lists are oldest first. */
export interface Logbook {
  profile: Profile | null;
  tests: MaxTest[];
  plans: Plan[];
  enrollments: Enrollment[];
  sessions: Session[];
  /** Deleted watch sessions, which a late delivery must not bring back. */
  deletedSessionIds: string[];
  liveWorkout: LiveWorkout | null;
  reopenPoint: ReopenPoint | null;
}

/** All that a max, tested or estimated, is worked out from. */
export type Evidence = Pick<Logbook, 'profile' | 'tests' | 'sessions'>;

/** What a rule returns: only the parts that it replaced. */
export type LogbookChange = Partial<Logbook>;
