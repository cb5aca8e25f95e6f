import type { Band, Exercise } from '@/types/plan';

/** `shortName` fits under a set's figure. `unit` follows a count: "3 negatives". */
export const movements: Record<Exercise, { name: string; shortName: string; unit: string }> = {
  pullup: { name: 'Pull-up', shortName: 'strict', unit: 'rep' },
  negative: { name: 'Negative', shortName: 'negative', unit: 'negative' },
  band: { name: 'Band-assisted', shortName: 'band', unit: 'band-assisted rep' },
  assisted: { name: 'Foot-assisted', shortName: 'assisted', unit: 'foot-assisted rep' },
  standing: { name: 'Standing pull', shortName: 'standing', unit: 'standing pull' },
  row: { name: 'Row', shortName: 'row', unit: 'row' },
  scapular: { name: 'Scapular pull', shortName: 'scapular', unit: 'scapular pull' },
};

export const bandNames: Record<Band, string> = { thick: 'Thick', medium: 'Medium', thin: 'Thin' };

/** "Band-assisted, thin band", or the movement's plain name. */
export const movementName = (movement: Exercise, band?: Band): string =>
  movement === 'band' && band ? `${movements.band.name}, ${band} band` : movements[movement].name;
