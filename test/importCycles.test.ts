import { readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

// ESLint's import/no-cycle passes over imports of types, and knows nothing of .web.ts twins.

const SRC = path.join(__dirname, '../src');
const SOURCES = ts.sys
  .readDirectory(SRC, ['.ts', '.tsx'], ['**/*.test.*'])
  .map((file) => path.normalize(file));

function importsOf(file: string, endings: string[]): string[] {
  return ts.preProcessFile(readFileSync(file, 'utf8')).importedFiles.flatMap(({ fileName }) => {
    const base = fileName.startsWith('@/')
      ? path.join(SRC, fileName.slice(2))
      : path.join(path.dirname(file), fileName);
    return endings.map((ending) => base + ending).find((candidate) => SOURCES.includes(candidate)) ?? [];
  });
}

function cyclesIn(graph: Map<string, string[]>): string[] {
  const cycles: string[] = [];
  const seen = new Set<string>();
  const visit = (file: string, trail: string[]): void => {
    if (trail.includes(file)) cycles.push([...trail.slice(trail.indexOf(file)), file].join(' → '));
    if (seen.has(file)) return;
    seen.add(file);
    for (const next of graph.get(file) ?? []) visit(next, [...trail, file]);
  };
  for (const file of graph.keys()) visit(file, []);
  return cycles.map((cycle) => cycle.replaceAll(SRC + path.sep, ''));
}

test.each([
  ['a phone', ['.ts', '.tsx']],
  ['a browser', ['.web.ts', '.web.tsx', '.ts', '.tsx']],
])('no files import each other in a circle on %s, not even for types', (_, endings) => {
  const graph = new Map(SOURCES.map((file) => [file, importsOf(file, endings)]));
  expect([...graph.values()].flat().length).toBeGreaterThan(SOURCES.length);
  expect(cyclesIn(graph)).toEqual([]);
});
