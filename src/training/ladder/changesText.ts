import { countOf, listText } from '@/lib/text';
import { bandSchema, type Fit } from '@/types/plan';
import { ladderOf } from './ladder';
import { strictSetCount } from './ladderWork';

interface Change {
  /** Above 0 when it is harder. */
  rise: number;
  text: string;
}

const plurals = { assisted: 'foot-assisted reps', row: 'rows', scapular: 'scapular pulls' } as const;

const loadText = (load: number, name: string, text: string): string =>
  load === 0 ? `no ${name} for now` : text;

function changesBetween(before: Fit, after: Fit): Change[] {
  const [from, to] = [ladderOf(before), ladderOf(after)];
  const thinness = ({ thickness = 'thick' }: typeof from): number => bandSchema.options.indexOf(thickness);
  const strictSets = strictSetCount(after);
  return [
    {
      rise: strictSets - strictSetCount(before),
      text: loadText(strictSets, 'strict sets', `${countOf(strictSets, 'strict set')} a day`),
    },
    {
      rise: to.negative - from.negative || to.lowerSec - from.lowerSec,
      text: loadText(to.negative, 'negatives', `${countOf(to.negative, 'negative')} of ${to.lowerSec} s`),
    },
    {
      rise: thinness(to) - thinness(from) || to.band - from.band,
      text: loadText(to.band, 'band work', `${countOf(to.band, 'rep')} with the ${to.thickness} band`),
    },
    ...(['assisted', 'row', 'scapular'] as const).map((movement) => ({
      rise: to[movement] - from[movement],
      text: loadText(to[movement], plurals[movement], countOf(to[movement], plurals[movement].slice(0, -1))),
    })),
  ];
}

/** What changed on the ladder and why. Null if nothing did. */
export function changesText(before: Fit, after: Fit): string | null {
  const changes = changesBetween(before, after);
  const up = changes.filter(({ rise }) => rise > 0).map(({ text }) => text);
  const down = changes.filter(({ rise }) => rise < 0).map(({ text }) => text);
  const sentences = [
    down.length > 0 && `Some sets were too hard, so your plan eases to ${listText(down)}.`,
    up.length > 0 &&
      `${down.length > 0 ? 'The rest' : 'Your sets'} went well, so you climb to ${listText(up)}.`,
  ].filter(Boolean);
  return sentences.length > 0 ? sentences.join(' ') : null;
}
