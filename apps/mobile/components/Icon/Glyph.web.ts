import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from './glyphs.json';
import font from './glyphs.woff2';

/** Only the Ionicons that the app uses, since a browser has to fetch them. */
export const Glyph = createIconSet(glyphs, 'ionicons', font);
