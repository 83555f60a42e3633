import { applicant, review } from './applications';
import { at, book, during } from './diaries';
import { enterCode, invite, linkUp } from './family';
import { accept, move, offerTo, onlineDriver, requestRide, stepTo } from './jobs';

export const MONDAY = '2027-01-11';
export const WORKING_WEEK = [1, 2, 3, 4, 5].map((weekday) => ({
  weekday,
  from: '08:00',
  to: '17:00',
}));

async function workingInstructor(town, operator) {
  const instructor = await applicant(town, { licenceNo: 'SAMPLE 654321' });
  const { api } = instructor;
  await review(operator, instructor, 'rejected', { reason: 'The sample photo is blurred.' });
  await instructor.send();
  await review(operator, instructor, 'verified');
  const { serviceArea } = await api.changeTerms({
    body: { serviceArea: { ...town.place(0.7, 0.7), radiusKm: 20 } },
  });
  await api.setWeeklyHours({ body: { hours: WORKING_WEEK } });
  const daysOff = await api.addDaysOff({ body: { from: '2027-01-21', to: '2027-01-22' } });
  const entry = await api.addPrivateEntry({
    body: { ...during('16:00', '17:00'), title: 'A test' },
  });
  const [slot] = (await api.listSlots({ query: { from: '2027-01-14' } })).items;
  return { ...instructor, serviceArea, daysOff, entry, slot };
}

async function settledCustomer(town) {
  const customer = await town.customer({ name: 'Sample Zoë O’Neil' });
  const home = town.place(0.3, 0.3, '1 Sample Close');
  const pickup = await customer.api.addPickup({ body: { label: 'Home', place: home } });
  return { ...customer, home, pickup, feed: await customer.api.renewCalendarFeed() };
}

/** A customer with a past ride, a past lesson and one tomorrow, and everyone around them. */
export async function quietScene(town) {
  const operator = await town.operator();
  const customer = await settledCustomer(town);
  const viewer = await town.customer({ name: 'Sample Relative' });
  const instructor = await workingInstructor(town, operator);
  const link = await linkUp(customer, viewer);
  const invitation = await invite(await town.customer(), viewer.phone);
  await enterCode(viewer, { ...invitation, code: 'a wrong try' }).catch(() => {});

  const lessonFrom = (start) =>
    book(town, instructor, '', { start, learner: customer, pickup: customer.home });
  const pastLesson = await move(instructor, await lessonFrom(at('08:00', MONDAY)), 'confirmed');
  await town.advanceTo(at('09:00', MONDAY));
  await move(instructor, pastLesson, 'completed', { cashReceived: 30.5 });
  const nextLesson = await move(instructor, await lessonFrom(at('09:00')), 'confirmed');

  const driver = await onlineDriver(town);
  await requestRide(town, customer, { pickup: customer.home });
  const pastRide = await stepTo(driver, await accept(driver, await offerTo(driver)), 'completed');
  await customer.api.rateTrip({ params: pastRide, body: { stars: 4, comment: 'Smooth\t🚕' } });

  const people = { operator, customer, viewer, instructor, driver };
  return { town, ...people, link, invitation, lessonFrom, pastLesson, nextLesson, pastRide };
}

/** The same, with the instructor on the way, a ride on offer and a row in every table. */
export async function busyScene(town) {
  const scene = await quietScene(town);
  const { customer, instructor, driver } = scene;
  await customer.api.changePreferences({ body: { pickupCode: true } });
  const lesson = await stepTo(instructor, await scene.lessonFrom(at('11:00', MONDAY)), 'en_route');
  await customer.api.setCustomerVisible({ params: lesson, body: { visible: true } });

  const fixes = { customer: town.place(0.31, 0.31), car: town.place(2.5, 2.5) };
  await customer.api.ping({ body: { ...fixes.customer, at: town.now() } });
  await instructor.api.ping({ body: { ...fixes.car, at: town.now() } });
  await requestRide(town, customer, { pickup: customer.home });
  return {
    ...scene,
    lesson,
    fixes,
    offer: await offerTo(driver),
    applicant: await applicant(town),
  };
}
