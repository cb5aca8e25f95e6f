import { mixNameSchema, musicLimits, type Mix } from '@/types/music';
import { compareNaturally } from './naturalOrder';
import { tidyTag } from './trackText';

/** What the whole list is called wherever a mix can be chosen. */
export const ALL_TRACKS = 'All tracks';

const isTaken = (name: string, mixes: readonly Mix[]): boolean =>
  [ALL_TRACKS, ...mixes.map((mix) => mix.name)].some((each) => each.toLowerCase() === name.toLowerCase());

/** Why a typed name cannot be used beside these mixes, if it cannot. */
export const mixNameProblem = (typed: string, others: readonly Mix[]): string | undefined =>
  mixNameSchema.safeParse(typed).error?.issues[0]?.message ??
  (isTaken(tidyTag(typed), others) ? 'That name is taken.' : undefined);

/** The wanted name, cut to fit, and numbered if it is taken. */
export function freeMixName(wanted: string, mixes: readonly Mix[]): string {
  for (let copy = 1; ; copy++) {
    const suffix = copy === 1 ? '' : ` ${copy}`;
    const name = (tidyTag(wanted, musicLimits.mixNameLength - suffix.length) || 'Mix') + suffix;
    if (!isTaken(name, mixes)) return name;
  }
}

export const sortByName = (mixes: readonly Mix[]): Mix[] =>
  [...mixes].sort((a, b) => compareNaturally(a.name, b.name));
