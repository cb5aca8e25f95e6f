export const LOCK_REASON = 'Finish any built-in plan to unlock making your own.';
