/** The widest that a screen's content gets. */
export const COLUMN_WIDTH = 560;
