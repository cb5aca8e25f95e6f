export const reminder = (id, change = {}) => ({
  id,
  hour: 7,
  minute: 0,
  weekdays: [1],
  enabled: true,
  notificationIds: [],
  ...change,
});

/** One for every day, at each of the first `count` hours. */
export const dailyReminders = (count) =>
  Array.from({ length: count }, (_, hour) =>
    reminder(`daily-${hour}`, { hour, weekdays: [1, 2, 3, 4, 5, 6, 7] }),
  );
