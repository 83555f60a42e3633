// Adds the named Ionicons to the app's list, and cuts the browser's icon font down to that list.
import { readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const IONICONS = new URL(
  'vendor/react-native-vector-icons/',
  import.meta.resolve('@expo/vector-icons'),
);
const OURS = new URL('../apps/mobile/components/Icon/', import.meta.url);

const readGlyphs = async (file: URL): Promise<Record<string, number>> =>
  JSON.parse(await readFile(file, 'utf8'));

const all = await readGlyphs(new URL('glyphmaps/Ionicons.json', IONICONS));
const listed = await readGlyphs(new URL('glyphs.json', OURS));

const glyphs = Object.fromEntries(
  [...Object.keys(listed), ...process.argv.slice(2)].sort().map((name) => {
    const codePoint = all[name];
    if (!codePoint) throw new Error(`Ionicons has no "${name}".`);
    return [name, codePoint];
  }),
);
const font = await subsetFont(
  await readFile(new URL('Fonts/Ionicons.ttf', IONICONS)),
  String.fromCodePoint(...Object.values(glyphs)),
  { targetFormat: 'woff2' },
);

await writeFile(new URL('glyphs.json', OURS), `${JSON.stringify(glyphs, null, 2)}\n`);
await writeFile(new URL('glyphs.woff2', OURS), font);
console.log(`${Object.keys(glyphs).length} icons in ${font.length} bytes`);
