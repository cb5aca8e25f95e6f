/** A touch this soon after a tap, and this near to it, is the second half of a double tap. */
export const DOUBLE_TAP_MS = 350;
export const DOUBLE_TAP_RADIUS = 24;

/** How long a finger that was on its way to a control may still land after the control has gone. */
export const REACTION_MS = 600;
