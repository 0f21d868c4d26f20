import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { inRoot } from './shell.js';
import { filesUnder } from './stamps.js';

const VENDOR = inRoot('node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons');

/**
 * Writes the icon font and its name table, cut down to the icons whose names appear in quotes in the
 * app's source. The whole set has over 7,000 icons: 1.3 MB of font and 190 KB of start-up code.
 */
export async function writeIconSubset(folder) {
  const { default: subsetFont } = await import('subset-font');
  const source = filesUnder(inRoot('phone/src'))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
  const quoted = new Set(source.match(/(?<=['"])[a-z][a-z\d-]*(?=['"])/g));
  const allGlyphs = JSON.parse(readFileSync(`${VENDOR}/glyphmaps/MaterialCommunityIcons.json`));
  const glyphs = Object.entries(allGlyphs).filter(([name]) => quoted.has(name));

  const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));
  const font = await subsetFont(
    readFileSync(`${VENDOR}/Fonts/MaterialCommunityIcons.ttf`),
    characters,
    { targetFormat: 'sfnt' },
  );
  mkdirSync(folder, { recursive: true });
  writeFileSync(
    `${folder}/MaterialCommunityIcons.json`,
    JSON.stringify(Object.fromEntries(glyphs)),
  );
  writeFileSync(`${folder}/MaterialCommunityIcons.ttf`, font);
}
