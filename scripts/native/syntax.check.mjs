import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { Language, Parser } from 'web-tree-sitter';

// A parser sees broken syntax, but not a wrong type or a call that does not exist.

const sources = { swift: 'watch/apple/*.swift', kotlin: '{,watch/wear/}modules/*/android/src/**/*.kt' };

const faultLines = (node) =>
  node.isError || node.isMissing
    ? [node.startPosition.row + 1]
    : node.children.filter((child) => child.hasError).flatMap(faultLines);

await Parser.init();

for (const [language, pattern] of Object.entries(sources)) {
  const grammar = await Language.load(
    `node_modules/@cursorless/tree-sitter-wasms/out/tree-sitter-${language}.wasm`,
  );
  const parse = (source) => new Parser().setLanguage(grammar).parse(source).rootNode;
  const files = globSync(pattern);

  test(`there is ${language} to check`, () => assert.notDeepEqual(files, []));

  for (const file of files) {
    test(`${file} parses, and would not with a bracket missing`, () => {
      const source = readFileSync(file, 'utf8');
      const tree = parse(source);
      assert.ok(!tree.hasError, `Syntax error near line ${faultLines(tree).join(', ')}`);
      assert.ok(parse(source.trimEnd().slice(0, -1)).hasError);
    });
  }
}
