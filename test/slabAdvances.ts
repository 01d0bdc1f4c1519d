import { execFileSync } from 'node:child_process';

// fontkit comes only as an ES module, which Jest cannot load, so Node runs it.
const SCRIPT = `
  import { openSync } from 'fontkit';
  const font = openSync(process.argv[1]);
  const advanceOf = (code) => [String.fromCodePoint(code), font.glyphForCodePoint(code).advanceWidth / font.unitsPerEm];
  console.log(JSON.stringify(Object.fromEntries(font.characterSet.map(advanceOf))));`;

/** Each character of the app's font, and its advance in units of the font size. */
export function slabAdvances(weight: '400Regular' | '700Bold'): Record<string, number> {
  const file = `node_modules/@expo-google-fonts/roboto-slab/${weight}/RobotoSlab_${weight}.ttf`;
  return JSON.parse(execFileSync(process.execPath, ['--input-type=module', '-e', SCRIPT, file]).toString());
}
