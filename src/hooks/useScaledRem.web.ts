/** A browser's rem follows its text size already. */
export function useScaledRem(): void {}
