import { expect, test } from 'vitest';
import { endpoints } from '.';
import { lesson, ride } from './trips';
import { place } from './values';

// Outside clients are written against these names.
test.for([
  [
    'User',
    endpoints.getMe.reply,
    'id authId name phone photoUrl roles createdAt deletionRequestedAt',
  ],
  [
    'ProviderProfile',
    endpoints.getMyProvider.reply,
    'userId kind licenceNo certificateNo status online ratingAvg ratingCount hourlyPrice transmission',
  ],
  [
    'Vehicle',
    endpoints.getMyProvider.reply.shape.vehicle,
    'id providerId make model plate carClass seats',
  ],
  ['AvailabilitySlot', endpoints.addSlot.reply, 'id instructorId start end booked'],
  [
    'Lesson',
    lesson,
    'id customerId instructorId slotId start durationMin pickup note status priceCash cashReceived cancelledBy cancelReason',
  ],
  [
    'Ride',
    ride,
    'id customerId driverId pickup destination carClass customRequest status fareEstimate fareCash requestedAt completedAt',
  ],
  ['Place', place, 'label lat lon address'],
  ['SavedPickup', endpoints.addPickup.reply, 'id userId label place note'],
  ['FamilyLink', endpoints.inviteFamily.reply, 'id ownerId viewerId invitePhone status sharing'],
  ['Rating', endpoints.rateTrip.reply, 'id tripId fromId toId stars comment'],
  [
    'Notification',
    endpoints.listNotifications.reply.shape.items.element,
    'id userId type tripId title body sentAt read',
  ],
])('%s keeps its published fields', ([, record, fields]) => {
  expect(Object.keys(record.shape)).toEqual(expect.arrayContaining(fields.split(' ')));
});
