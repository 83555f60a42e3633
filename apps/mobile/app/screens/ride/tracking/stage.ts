import type { Trip } from '@dlt/domain/contract/trips';
import { SEARCH_LASTS } from '@dlt/domain/dispatch';
import { between } from '@dlt/domain/time';
import type { tracking } from '@/locales/en';

/** A trip's status, told apart further where the customer needs other words for it. */
export function stageOf({
  kind,
  status,
  requestedAt,
  expiresAt,
}: Trip): keyof typeof tracking.headline {
  if (kind === 'lesson' && status === 'completed') return 'lessonCompleted';
  if (kind === 'lesson' && status === 'cancelled') return 'lessonCancelled';
  // A search that ends later than the first would have was begun by a driver cancelling.
  const isProlonged =
    expiresAt && between(new Date(requestedAt), new Date(expiresAt)) > SEARCH_LASTS;
  return status === 'searching' && isProlonged ? 'searchingAgain' : status;
}
