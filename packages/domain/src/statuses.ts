import type { TripStatus } from './contract/trips';

type Statuses = readonly TripStatus[];

/** The car is driving to the pickup. */
export const APPROACHING: Statuses = ['accepted', 'arriving', 'en_route'];

export const BEFORE_PICKUP: Statuses = [...APPROACHING, 'arrived'];

export const ABOARD: Statuses = ['on_trip', 'in_progress'];

/** The provider is on this job, and the customer may see where they are. */
export const UNDER_WAY: Statuses = [...BEFORE_PICKUP, ...ABOARD];

/** An unfinished ride, or a lesson from en_route to in_progress. */
export const ACTIVE: Statuses = ['searching', ...UNDER_WAY];

/** A lesson for which the instructor has yet to set off. */
export const BEFORE_SET_OFF: Statuses = ['requested', 'confirmed'];

/** The customer has been promised a car, and is not in it yet. */
export const AWAITING_CAR: Statuses = ['confirmed', ...BEFORE_PICKUP];

/** Both sides have agreed to the trip, and it has not ended. */
export const AGREED: Statuses = ['confirmed', ...UNDER_WAY];

export const UNFINISHED: Statuses = [...BEFORE_SET_OFF, ...ACTIVE];
