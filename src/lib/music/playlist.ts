import { stemOf, tidyTag } from './trackText';

/** A track that a playlist may name. */
export interface Candidate {
  id: string;
  /** Its file's name, after as much of its folder's path as is known. */
  path: string;
}

const stepsOf = (path: string): string[] =>
  path.split(/[\\/]/).reduce<string[]>((steps, step) => {
    if (step === '..') return steps.slice(0, -1);
    return step === '' || step === '.' ? steps : [...steps, step];
  }, []);

/** Some players write every entry as a URL does, with "%20" for a space. */
function unescaped(entry: string): string {
  try {
    return decodeURIComponent(entry);
  } catch {
    return entry;
  }
}

/** Two paths are compared from the file's name outward, each step tidied as a track's `fileName` is. */
const reversedSteps = (path: string): string[] =>
  stepsOf(path.toLowerCase())
    .map((step) => tidyTag(step))
    .reverse();

function sharedSteps(a: string[], b: string[]): number {
  const differsAt = a.findIndex((step, at) => step !== b[at]);
  return differsAt < 0 ? a.length : differsAt;
}

/**
 * Matches entries to tracks by file name, whatever its case, and failing that by the name without its extension.
 * Of several with that name, the one whose folders agree furthest wins, and then the first.
 */
export function matchPlaylist(
  { entries, folder }: { entries: readonly string[]; folder: string },
  candidates: readonly Candidate[],
): { trackIds: string[]; missing: string[] } {
  const byStem = new Map<string, { id: string; steps: string[] }[]>();
  for (const { id, path } of candidates) {
    const steps = reversedSteps(path);
    const stem = stemOf(steps[0] ?? '');
    byStem.set(stem, [...(byStem.get(stem) ?? []), { id, steps }]);
  }

  function idFor(entry: string): string | undefined {
    const steps = reversedSteps(`${folder}/${entry}`);
    const score = (candidate: { steps: string[] }): number =>
      (candidate.steps[0] === steps[0] ? 0.5 : 0) + sharedSteps(candidate.steps.slice(1), steps.slice(1));
    return [...(byStem.get(stemOf(steps[0] ?? '')) ?? [])].sort((a, b) => score(b) - score(a))[0]?.id;
  }

  const [trackIds, missing] = [new Set<string>(), new Set<string>()];
  for (const written of entries) {
    const entry = written.replace(/^"(.*)"$/, '$1');
    const id = idFor(entry) ?? idFor(unescaped(entry));
    if (id) trackIds.add(id);
    else missing.add(stepsOf(unescaped(entry)).at(-1) ?? entry);
  }
  return { trackIds: [...trackIds], missing: [...missing] };
}
