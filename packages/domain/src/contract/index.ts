import type { z } from 'zod';
import { accountEndpoints } from './accounts';
import { authEndpoints } from './auth';
import { availabilityEndpoints } from './availability';
import { cashEndpoints } from './cash';
import type { Sent } from './endpoint';
import { familyEndpoints } from './family';
import { instructorEndpoints } from './instructors';
import { lessonEndpoints } from './lessons';
import { notificationEndpoints } from './notifications';
import { operatorEndpoints } from './operator';
import { pickupEndpoints } from './pickups';
import { placeEndpoints } from './places';
import { providerEndpoints } from './providers';
import { rideEndpoints } from './rides';
import { trackingEndpoints } from './tracking';
import { tripEndpoints } from './trips';

/** The whole API. It gives the server its validation and OpenAPI, and clients their types. */
export const endpoints = {
  ...authEndpoints,
  ...accountEndpoints,
  ...placeEndpoints,
  ...pickupEndpoints,
  ...providerEndpoints,
  ...operatorEndpoints,
  ...instructorEndpoints,
  ...availabilityEndpoints,
  ...lessonEndpoints,
  ...rideEndpoints,
  ...tripEndpoints,
  ...trackingEndpoints,
  ...cashEndpoints,
  ...familyEndpoints,
  ...notificationEndpoints,
};

type Api = typeof endpoints;
export type EndpointName = keyof Api;
export type Input<Name extends EndpointName> = Sent<Api[Name]>;
export type Reply<Name extends EndpointName> = Api[Name] extends { reply: infer Schema }
  ? z.input<Schema>
  : undefined;
