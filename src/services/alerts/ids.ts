// One fixed id each, so a new rest replaces the last and nothing stale stays scheduled.
export const RESTING_ID = 'resting';
export const REST_END_ID = 'rest-end';

/** A hands-free workout's notifications are numbered after this. */
export const SET_ID_PREFIX = 'set-';
