let collator: Intl.Collator | undefined;

/** Puts "2 - Song" before "10 - Song". The collator is slow to make, so start-up does not make it. */
export function compareNaturally(a: string, b: string): number {
  collator ??= new Intl.Collator('en', { numeric: true });
  return collator.compare(a, b);
}
