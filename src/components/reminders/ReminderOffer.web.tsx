/** A browser cannot ring reminders, so it offers none. */
export const ReminderOffer = (): null => null;
