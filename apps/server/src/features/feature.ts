import type { Route } from '../http/route';
import type { Schedule } from '../runtime/sweeper';

/** What one folder of `features/` adds to the server. */
export interface Feature extends Partial<Schedule> {
  routes: Route[];
}
