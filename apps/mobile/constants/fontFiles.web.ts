import regular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import medium from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import semibold from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import bold from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import { fonts } from './theme';

export const fontFiles = {
  [fonts.regular]: regular,
  [fonts.medium]: medium,
  [fonts.semibold]: semibold,
  [fonts.bold]: bold,
};
