import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const PARTS = 4;

/**
 * A browser compiles each script on a thread of its own, so the start-up bundle is ready sooner in parts.
 * Metro's `__d` calls only define modules, in any order. The `__r` calls that start the app come last.
 */
export function splitEntry(folder) {
  const page = join(folder, 'index.html');
  const html = readFileSync(page, 'utf8');
  const [tag, stem] = /<script src="([^"]+\/index-\w+)\.js" defer><\/script>/.exec(html);
  const entry = join(folder, `${stem}.js`);
  const code = readFileSync(entry, 'utf8');

  const cuts = Array.from({ length: PARTS }, (_, part) =>
    part === 0 ? 0 : code.indexOf('\n__d(', (code.length * part) / PARTS),
  ).concat(code.indexOf('\n__r('));
  if (cuts.includes(-1)) throw new Error(`${entry} is not laid out as Metro's bundles were.`);

  const tags = cuts.map((cut, part) => {
    writeFileSync(join(folder, `${stem}.${part}.js`), code.slice(cut, cuts[part + 1]));
    return tag.replace('.js"', `.${part}.js"`);
  });
  writeFileSync(page, html.replace(tag, tags.join('')));
  rmSync(entry);
}
