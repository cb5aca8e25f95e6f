import type { Movement } from '@/types/plan';

/** `unit` follows a count: "3 negatives". */
export const movements: Record<Movement, { name: string; shortName: string; unit: string }> = {
  pullup: { name: 'Pull-up', shortName: 'strict', unit: 'rep' },
  negative: { name: 'Negative', shortName: 'neg', unit: 'negative' },
  assisted: { name: 'Foot-assisted', shortName: 'assist', unit: 'assisted rep' },
  scapular: { name: 'Scapular pull', shortName: 'scap', unit: 'scapular pull' },
};
