import { rollWeeklyHours } from '../../../src/features/availability/weeklyHours';
import { nextTurn } from '../../../src/features/rides/dispatch';
import { review } from '../../applications';
import { at, book, during } from '../../diaries';
import { enterCode, invite } from '../../family';
import { accept, move, offerTo, requestRide } from '../../jobs';
import { quietScene, WORKING_WEEK } from '../../scene';

/** Groups of operations that touch the same rows. Each succeeds if it runs alone. */
export async function rivalsIn(town, as) {
  const scene = await quietScene(town);
  const { customer, instructor, driver, viewer, operator, link, pastLesson, nextLesson } = scene;
  const [rider, newLearner, cousin] = [
    await town.customer({ name: 'Sample Rider' }),
    await town.customer({ name: 'Sample Learner' }),
    await town.customer({ name: 'Sample Cousin' }),
  ];
  const request = await scene.lessonFrom(at('11:00'));
  const invitation = await invite(customer, cousin.phone);
  const ride = await requestRide(town, rider);
  const offer = await offerTo(driver);

  const deletes = (person) => Object.assign(() => person.api.deleteMe(), { erases: person });
  const withdraws = (provider) => () =>
    review(as(operator), provider, 'withdrawn', { reason: 'A complaint' });
  const fires = (deadline, instant) => () => {
    town.ctx.clock.set(new Date(instant));
    return deadline.fireNext(town.ctx);
  };

  const lessons = {
    'a learner books': () => book(town, instructor, '13:00', { learner: as(customer) }),
    'the instructor accepts': () => move(as(instructor), request, 'confirmed'),
    'the learner cancels': () => move(as(customer), request, 'cancelled'),
    'the learner moves it': () =>
      customer.api.changeLesson({ params: request, body: { start: at('13:30') } }),
    'the learner rates': () =>
      as(customer).api.rateTrip({ params: pastLesson, body: { stars: 5, comment: 'Calm' } }),
    'the instructor records cash': () =>
      instructor.api.recordCash({ params: pastLesson, body: { cashReceived: 38 } }),
    'the instructor is withdrawn': withdraws(instructor),
    'the instructor leaves': deletes(instructor),
    'the learner leaves': deletes(customer),
  };
  const diary = {
    'a new learner books': () => book(town, instructor, '13:00', { learner: as(newLearner) }),
    'the instructor removes that time': () =>
      instructor.api.removeTime({ query: during('13:00', '14:00') }),
    'the instructor sets their hours': () =>
      instructor.api.setWeeklyHours({ body: { hours: WORKING_WEEK.slice(2) } }),
    'midnight opens one more day': fires(rollWeeklyHours, at('00:00')),
    'the instructor renews': () => instructor.send({ insuranceExpires: '2028-06-30' }),
    'the instructor is withdrawn': withdraws(instructor),
    'the instructor leaves': deletes(instructor),
  };
  const rides = {
    'the driver accepts': () => accept(as(driver), offer),
    'the driver declines': () => as(driver).api.declineOffer({ params: offer }),
    'the offer runs out': fires(nextTurn, offer.expiresAt),
    'the rider cancels': () => move(as(rider), ride, 'cancelled'),
    'the driver goes offline': () => driver.api.changeTerms({ body: { online: false } }),
    'the driver is withdrawn': withdraws(driver),
    'the driver leaves': deletes(driver),
  };
  const family = {
    'a cousin enters the code': () => enterCode(as(cousin), invitation),
    'the owner invites them again': () => invite(as(customer), cousin.phone),
    'the owner pauses, then shares a lesson': () =>
      link.share(false).then(() => link.share(true, nextLesson)),
    'the owner requests a ride': () => requestRide(town, as(customer)),
    "the owner's instructor sets off": () => move(as(instructor), nextLesson, 'en_route'),
    'the viewer leaves': deletes(viewer),
    'the cousin leaves': deletes(cousin),
    'the owner leaves': deletes(customer),
  };
  return [lessons, diary, rides, family];
}
