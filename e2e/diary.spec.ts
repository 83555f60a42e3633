import { expect, test } from './support/fixtures';
import { openTab, tap } from './support/gestures';

const [FIRST_HOUR, HOURS_SHOWN] = [7, 14];

/** Where a weekday's hour is on the screen, Monday being 1. */
async function spotOn(page, weekday, hour) {
  const { x, y, width, height } = await page.getByTestId('diary-grid').boundingBox();
  return {
    x: x + (width * (weekday - 0.5)) / 7,
    y: y + (height * (hour - FIRST_HOUR)) / HOURS_SHOWN,
  };
}

function expectOpen({ api }, date) {
  return expect.poll(async () => {
    const { items } = await api.listSlots({ query: { from: date, to: date } });
    return items
      .filter(({ booked }) => !booked)
      .map(({ start, end }) => `${start.slice(11, 16)}-${end.slice(11, 16)}`);
  });
}

async function fillIn(scope, values) {
  for (const [label, value] of Object.entries(values)) {
    await scope.getByLabel(label, { exact: true }).fill(value);
  }
}

async function save(page) {
  await tap(page, 'Save');
  await tap(page, 'Dismiss');
}

test('an instructor lays out a week and keeps it', async ({ town, phone }) => {
  const instructor = await town.instructor({ hours: [] });
  const page = await phone(instructor, { path: 'diary' });

  await test.step('weekly hours', async () => {
    await tap(page, 'Set weekly hours');
    await tap(page, 'Add other hours');
    const saturday = page.getByRole('group', { name: 'Hours 2' });
    await fillIn(saturday, { From: '10:00', Until: '08:00' });
    await tap(page, 'Save');
    await expect(saturday).toContainText('Choose at least one day.');
    await expect(saturday).toContainText('The end must come after the start.');
    await saturday.getByRole('checkbox', { name: 'Saturday' }).click();
    await fillIn(saturday, { Until: '13:00' });
    await save(page);
    await expectOpen(instructor, '2027-01-22').toEqual(['09:00-17:00']);
    await expectOpen(instructor, '2027-01-23').toEqual(['10:00-13:00']);
    await expect(page.getByRole('button', { name: 'Set weekly hours' })).toBeHidden();
  });

  await test.step('a click, a drag and typed times', async () => {
    const [noon, from, to] = [
      await spotOn(page, 2, 12.5),
      await spotOn(page, 2, 7.6),
      await spotOn(page, 3, 8.9),
    ];
    await page.mouse.click(noon.x, noon.y);
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(to.x, to.y, { steps: 5 });
    await page.mouse.up();
    await expectOpen(instructor, '2027-01-12').toEqual(['07:30-12:00', '13:00-17:00']);

    await tap(page, /^Wednesday/);
    await fillIn(page.getByRole('dialog'), { From: '15:45', Until: '00:00' });
    await tap(page, 'Remove time');
    await expect(page.getByRole('dialog')).toContainText('07:30–15:45 · Open');
    await expectOpen(instructor, '2027-01-13').toEqual(['07:30-15:45']);
    await tap(page, 'Close');
  });

  await test.step('a private entry', async () => {
    await tap(page, /^Thursday/);
    await tap(page, 'Private entry');
    await expect(page.getByRole('dialog')).toBeHidden();
    await fillIn(page, { Title: 'Mock test', From: '10:00', Until: '11:30' });
    await tap(page, 'Place (optional)');
    await page.getByRole('dialog').getByRole('textbox').fill('driving test');
    await tap(page, /^Driving Test Centre/);
    await save(page);
    await expectOpen(instructor, '2027-01-14').toEqual(['09:00-10:00', '11:30-17:00']);

    await tap(page, /^Mock test/);
    await fillIn(page, { Date: '2027-01-15' });
    await save(page);
    await expectOpen(instructor, '2027-01-14').toEqual(['09:00-17:00']);
    await tap(page, /^Mock test, Private, Fri/);
    await tap(page, 'Remove entry');
    await tap(page, 'Remove');
    await expectOpen(instructor, '2027-01-15').toEqual(['09:00-17:00']);
  });

  await test.step('a holiday, undone', async () => {
    await tap(page, 'Next week');
    await tap(page, 'Plan your time');
    await tap(page, /^Days off/);
    await fillIn(page, { 'Last day': '2027-01-22' });
    await tap(page, 'Take these days off');
    await expectOpen(instructor, '2027-01-22').toEqual([]);
    await tap(page.getByRole('group', { name: '18 Jan 2027 – 22 Jan 2027' }), 'Undo');
    await expectOpen(instructor, '2027-01-22').toEqual(['09:00-17:00']);
  });
});

test('a finger scrolls the diary, and draws only after holding still', async ({ town, phone }) => {
  const instructor = await town.instructor();
  const page = await phone(instructor, { path: 'diary', hasTouch: true, isMobile: true });
  const device = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    device.send('Input.dispatchTouchEvent', { type, touchPoints });
  async function slide(from, to) {
    for (const share of [0.25, 0.5, 0.75, 1]) {
      await touch('touchMove', { x: from.x, y: from.y + (to.y - from.y) * share });
    }
    await touch('touchEnd');
  }
  const [noon, ten, eight] = [
    await spotOn(page, 3, 12.9),
    await spotOn(page, 3, 10.1),
    await spotOn(page, 3, 8.5),
  ];

  await page.touchscreen.tap(eight.x, eight.y);
  await touch('touchStart', noon);
  await expect(page.getByText('12:30')).toBeVisible();
  await slide(noon, ten);
  await expectOpen(instructor, '2027-01-13').toEqual(['08:00-10:00', '13:00-20:00']);
  expect(await spotOn(page, 3, 12.9)).toEqual(noon);

  await Promise.all([touch('touchStart', noon), slide(noon, ten)]);
  await expect.poll(async () => (await spotOn(page, 3, 12.9)).y).toBeLessThan(noon.y);
  await expectOpen(instructor, '2027-01-13').toEqual(['08:00-10:00', '13:00-20:00']);
});

test('an instructor sets terms, answers requests and subscribes to them', async ({
  town,
  phone,
}) => {
  const instructor = await town.instructor();
  const page = await phone(instructor, { path: 'diary' });

  await test.step('prices, break and service area', async () => {
    await openTab(page, 'More');
    await tap(page, 'Prices and terms');
    await fillIn(page, { 'Hourly price': '£38', 'Evenings and weekends': '44,50' });
    await tap(page, /^Break between lessons/);
    await page.getByRole('radio', { name: '15 min' }).click();
    await save(page);

    await tap(page, 'Service area');
    await page.getByRole('switch', { name: 'Only pick up near me' }).click();
    await tap(page, /^Distance/);
    await page.getByRole('radio', { name: '2 km' }).click();
    await save(page);
    expect(await instructor.api.getMyProvider()).toMatchObject({
      hourlyPrice: 38,
      peakHourlyPrice: 44.5,
      breakMin: 15,
      serviceArea: { ...town.region.centre, radiusKm: 2 },
    });
  });

  await test.step('one request accepted and one declined', async () => {
    await openTab(page, 'Diary');
    for (const [name, time] of [
      ['Sample Learner', '10:00'],
      ['Sample Pupil', '18:00'],
    ]) {
      const { api } = await town.customer({ name });
      const lesson = { start: `2027-01-12T${time}:00Z`, durationMin: 60, pickup: town.place(1, 0) };
      await api.bookLesson({ body: { ...lesson, instructorId: instructor.id } });
    }
    const [morning, evening] = ['Sample Learner', 'Sample Pupil'].map((name) =>
      page.getByRole('group', { name }),
    );
    await expect(morning).toContainText('Answer by Mon 11 Jan, 18:00');
    await tap(morning, 'Accept');
    await expect(evening).toContainText('£45.00');
    await tap(evening, 'Decline');
    await tap(page, 'Decline request');

    await expect(page.getByRole('button', { name: /^Sample Learner, Confirmed/ })).toBeVisible();
    await expectOpen(instructor, '2027-01-12').toEqual(['09:00-10:00', '11:00-20:00']);
  });

  await test.step('the calendar feed, until it is switched off', async () => {
    await openTab(page, 'More');
    await tap(page, 'Calendar feed');
    await tap(page, 'Make my calendar link');
    const link = await page.getByText(/lessons\.ics$/).textContent();
    expect(await (await fetch(link)).text()).toContain('Driving lesson: Sample Learner');

    await tap(page, 'Switch the feed off');
    await tap(page.getByRole('dialog'), 'Switch the feed off');
    await expect(page.getByRole('button', { name: 'Make my calendar link' })).toBeVisible();
    expect((await fetch(link)).status).toBe(404);
  });
});
