import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from './calendar';
import { credentialField } from './contract/operator';
import { firstLapsed, nextExpiryEvent, remindersDue } from './expiry';
import { changesSince, credentialsFrom, fieldsOf, openDecisions, standingOf } from './verification';

const TODAY = '2027-01-11';
const daysAhead = fc.integer({ min: 0, max: 200 }).map((days) => addDays(TODAY, days));
const expiryDates = fc.record({
  licenceExpires: daysAhead,
  insuranceExpires: daysAhead,
  certificateExpires: fc.option(daysAhead),
});

test('following the events gives every reminder once, and ends the day after the first expiry', () => {
  fc.assert(
    fc.property(expiryDates, (dates) => {
      const given = [];
      let day = nextExpiryEvent(dates, TODAY);
      for (; !firstLapsed(dates, day); day = nextExpiryEvent(dates, day)) {
        given.push(...remindersDue(dates, day, day).map(() => day));
      }

      const ends = Object.values(dates).filter(Boolean).sort();
      const owed = ends.flatMap((end) => [-60, -30, -7].map((days) => addDays(end, days)));
      expect(given).toEqual(owed.filter((date) => date > TODAY && date <= ends[0]).sort());
      expect(day).toBe(addDays(ends[0], 1));
    }),
  );
});

test.each([
  ['2027-03-13', 'verified'],
  ['2027-03-12', 'expiring'],
  ['2027-01-11', 'expiring'],
  ['2027-01-10', 'lapsed'],
])(
  'a verification through %s stands as %s, whatever became of its renewal',
  (validThrough, standing) => {
    expect(
      standingOf({ status: 'verified', validThrough, application: { status: 'rejected' } }, TODAY),
    ).toBe(standing);
  },
);

test.each([
  ['pending', 'pending', ['verified', 'rejected']],
  ['verified', 'pending', ['verified', 'rejected', 'withdrawn']],
  ['verified', 'rejected', ['withdrawn']],
  ['rejected', 'withdrawn', []],
])('a %s provider with a %s application can be %j', (status, application, decisions) => {
  expect(openDecisions({ status, application: { status: application } })).toEqual(decisions);
});

test('no value of an application can change without the operator being shown', () => {
  const before = credentialsFrom(
    {
      kind: 'driver',
      licenceNo: 'L1',
      licenceExpires: TODAY,
      insuranceExpires: TODAY,
      vehicle: {
        make: 'Kia',
        model: 'Niro',
        colour: 'Grey',
        plate: 'P1',
        carClass: 'van',
        seats: 6,
      },
      photos: { portrait: 'a', licence: 'b', insurance: 'c', vehicle: 'd' },
    },
    'Ann',
  );
  expect(Object.keys(fieldsOf(before)).sort()).toEqual([...credentialField.options].sort());

  for (const field of credentialField.options) {
    const after = structuredClone(before);
    [after.photos, after.vehicle, after].find((part) => field in part)[field] = 'changed';
    expect(changesSince([before], after)).toEqual([{ field, before: fieldsOf(before)[field] }]);
  }
});
