import type { Landmark } from '../content';

/** How likely each kind of place is to be the one meant, from 0 to 1, when names match equally. */
export const PROMINENCE: Record<Landmark['class'] | 'street' | 'postcode', number> = {
  town: 1,
  station: 0.9,
  hospital: 0.9,
  test_centre: 0.9,
  street: 0.75,
  district: 0.7,
  school: 0.6,
  park: 0.55,
  place: 0.5,
  postcode: 0.4,
  minor: 0,
};
