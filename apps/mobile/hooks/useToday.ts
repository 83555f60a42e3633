import { dateAt, type LocalDate } from '@dlt/domain/calendar';
import { MINUTE } from '@dlt/domain/time';
import { useRegion } from './useAccount';
import { useNow } from './useNow';

/** The date in the region, by the server's clock. */
export const useToday = (): LocalDate => dateAt(useNow(MINUTE), useRegion().timeZone);
