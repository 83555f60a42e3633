import { expectOpen } from './support/booking';
import { expect, test } from './support/fixtures';
import { button, fillIn, openTab, select, tap, toggle } from './support/gestures';

const [FIRST_HOUR, HOURS_SHOWN] = [7, 14];

/** Where a weekday's hour is on the screen, Monday being 1. */
async function spotOn(page, weekday, hour) {
  const { x, y, width, height } = await page.getByTestId('diary-grid').boundingBox();
  return {
    x: x + (width * (weekday - 0.5)) / 7,
    y: y + (height * (hour - FIRST_HOUR)) / HOURS_SHOWN,
  };
}

async function save(page) {
  await tap(page, 'Save');
  await tap(page, 'Dismiss');
}

test('an instructor makes exceptions to the weekly hours', async ({ town, phone }) => {
  const instructor = await town.instructor({
    hours: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, from: '09:00', to: '17:00' })),
  });
  const page = await phone(instructor, { path: 'diary' });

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
    await fillIn(page, { Title: 'Mock test', From: '10:00' });
    await expect(page.getByLabel('Until')).toHaveValue('11:00');
    await fillIn(page, { Until: '11:30' });
    await select(page, /^Repeat/, 'for 2 weeks');
    await tap(page, 'Place (optional)');
    await page.getByRole('dialog').getByRole('textbox').fill('driving test');
    await tap(page, /^Driving Test Centre/);
    await save(page);
    await expectOpen(instructor, '2027-01-14').toEqual(['09:00-10:00', '11:30-17:00']);
    await expectOpen(instructor, '2027-01-21').toEqual(['09:00-10:00', '11:30-17:00']);

    await tap(page, /^Mock test/);
    await fillIn(page, { Until: '12:00' });
    await save(page);
    await expectOpen(instructor, '2027-01-14').toEqual(['09:00-10:00', '12:00-17:00']);
    await tap(page, /^Mock test, Private, Thu/);
    await tap(page, 'Remove entry');
    await toggle(page, /later weeks/);
    await tap(page, 'Remove');
    await expectOpen(instructor, '2027-01-14').toEqual(['09:00-17:00']);
    await expectOpen(instructor, '2027-01-21').toEqual(['09:00-17:00']);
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
    await select(page, /^Break between lessons/, '15 min');
    await save(page);

    await tap(page, 'Service area');
    await toggle(page, 'Only pick up near me');
    await select(page, /^Distance/, '2 km');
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
    // The second half of a double tap lands on the request that comes up in its place.
    const secondTap = page.waitForFunction(() => {
      const buttons = document
        .querySelector('[aria-label="Sample Pupil"]')
        ?.querySelectorAll('button');
      [...(buttons ?? [])].at(-1)?.click();
      return buttons?.length;
    });
    await tap(morning, 'Accept');
    await secondTap;
    await expect(evening).toContainText('£45.00');
    await tap(evening, 'Decline');
    await tap(page, 'Decline request');

    await expect(button(page, /^Sample Learner, Confirmed/)).toBeVisible();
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
    await expect(button(page, 'Make my calendar link')).toBeVisible();
    expect((await fetch(link)).status).toBe(404);
  });
});
