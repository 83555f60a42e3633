import moreLatin from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { useEffect, useState } from 'react';
import { fonts } from '@/constants/theme';

const WEIGHTS = {
  [fonts.regular]: '400',
  [fonts.medium]: '500',
  [fonts.semibold]: '600',
  [fonts.bold]: '700',
};
/** Letters such as ŵ and ł. The browser fetches their file when a page first has one. */
const RARER_LETTERS = 'U+0100-024F, U+1E00-1EFF';

// One variable file serves all four weights, which expo-font has no way to say.
const loading = Promise.allSettled(
  Object.entries(WEIGHTS).map(([family, weight]) => {
    const face = new FontFace(family, `url("${latin}")`, { weight });
    const rarer = { weight, unicodeRange: RARER_LETTERS, display: 'swap' } as const;
    document.fonts.add(face);
    document.fonts.add(new FontFace(family, `url("${moreLatin}")`, rarer));
    return face.load();
  }),
);

export function useTypeface(): boolean {
  const [settled, setSettled] = useState(false);
  useEffect(() => void loading.then(() => setSettled(true)), []);
  return settled;
}
