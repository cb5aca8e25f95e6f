import { createSelector } from '@reduxjs/toolkit';
import { canCreatePlans, ownPlans } from '@/training/customPlans';
import { selectEnrollments, selectPlans } from '../selectors';

export const selectOwnPlans = createSelector([selectPlans], (plans) =>
  ownPlans(plans).sort((a, b) => a.name.localeCompare(b.name)),
);

export const selectCanCreatePlans = createSelector([selectEnrollments, selectPlans], (enrollments, plans) =>
  canCreatePlans({ enrollments, plans }),
);
