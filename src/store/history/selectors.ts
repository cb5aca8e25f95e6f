import { createSelector } from '@reduxjs/toolkit';
import { selectPlans } from '../selectors';

/** By id, deleted plans included. */
export const selectPlanNames = createSelector(
  [selectPlans],
  (plans) => new Map(plans.map(({ id, name }) => [id, name])),
);
