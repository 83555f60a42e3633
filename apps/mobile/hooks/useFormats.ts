import { formatsFor, type Formats } from '@dlt/domain/formats';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useRegion } from './useAccount';
import { useLanguage } from './useLanguage';

// Making a formatter is slow, so every row of a list shares one.
const sharedFormats = weakMapMemoize(formatsFor);

export function useFormats(): Formats {
  return sharedFormats(useLanguage(), useRegion());
}
