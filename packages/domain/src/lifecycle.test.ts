import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LESSON_STATUSES, RIDE_STATUSES } from './contract/trips';
import { mayMove, nextStatus, requestDeadline } from './lifecycle';
import { ABOARD, UNFINISHED } from './statuses';
import { HOUR } from './time';

const KINDS = [
  ['lesson', LESSON_STATUSES],
  ['ride', RIDE_STATUSES],
];

test.for(KINDS)('the way forward takes a %s through each step to completed', ([kind, statuses]) => {
  const steps = [];
  for (let [status] = statuses; status; status = nextStatus({ kind, status })) steps.push(status);
  expect(steps).toEqual(statuses.slice(0, statuses.indexOf('completed') + 1));
});

test.for(KINDS)(
  'the system can end any unfinished %s, and a finished one stays so',
  ([kind, statuses]) => {
    const endings = statuses.filter((status) => !UNFINISHED.includes(status));
    for (const status of statuses) {
      if (endings.includes(status)) expect(nextStatus({ kind, status })).toBeUndefined();
      else expect(endings.some((to) => mayMove({ kind, status }, to, 'system'))).toBe(true);
    }
  },
);

test.for(KINDS)('a customer can only cancel a %s, and only until aboard', ([kind, statuses]) => {
  for (const status of statuses) {
    expect(statuses.filter((to) => mayMove({ kind, status }, to, 'customer'))).toEqual(
      UNFINISHED.includes(status) && !ABOARD.includes(status) ? ['cancelled'] : [],
    );
  }
});

test('a request lasts 12 hours, or until an hour before its start if that is sooner', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2 * HOUR, max: 48 * HOUR }), (start) => {
      const deadline = requestDeadline(new Date(start), new Date(0)).getTime();
      expect(deadline).toBe(start > 13 * HOUR ? 12 * HOUR : start - HOUR);
    }),
  );
});
