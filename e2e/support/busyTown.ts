import { HOUR } from '@dlt/domain/time';
import { confirmedLesson } from './booking';
import { rideAfter } from './jobs';

export const SURNAMES = 'Fernández de Córdoba y Wolfeschlegelsteinhausenbergerdorff';
export const LONG_PLACE = 'Llanfairpwllgwyngyllgogerychwyrndrobwll Community Centre';
const NOTE = 'La puerta azul del fondo, pasado el aparcamiento. Llama dos veces y espera un poco.';
const CAR = { make: 'Mercedes-Benz', model: 'Clase E Estate', colour: 'Gris metalizado' };

const named = (role) => ({ name: `Sample ${role} ${SURNAMES}` });
const at = (day, time) => `2027-01-${day}T${time}:00Z`;

async function link(owner, viewer) {
  const invitation = await owner.api.inviteFamily({ body: { invitePhone: viewer.phone } });
  await viewer.api.acceptInvitation({ params: invitation, body: { code: invitation.code } });
  return invitation;
}

async function teaching(town, { learner, pupil, instructor }) {
  const pickup = town.place(0.3, 0.2, LONG_PLACE);
  const book = async (start, who = learner) =>
    (await confirmedLesson(town, { instructor, learner: who, start, pickup, note: NOTE })).params;
  const move = (params, status, more) =>
    instructor.api.changeStatus({ params, body: { status, ...more } });

  const pastLesson = await book(at(12, '09:00'));
  const liveLesson = await book(at(12, '11:00'), pupil);
  const lesson = await book(at(13, '15:00'));
  await town.advance(27 * HOUR);
  for (const status of ['en_route', 'arrived', 'in_progress']) await move(pastLesson, status);
  await town.advance(HOUR);
  await move(pastLesson, 'completed', { cashReceived: 25 });
  await learner.api.rateTrip({ params: pastLesson, body: { stars: 4, comment: NOTE } });

  const request = await learner.api.bookLesson({
    body: { instructorId: instructor.id, start: at(14, '17:00'), durationMin: 90, pickup },
  });
  const entry = await instructor.api.addPrivateEntry({
    body: { start: at(12, '14:00'), end: at(12, '15:30'), title: LONG_PLACE, place: pickup },
  });
  await instructor.api.addDaysOff({
    body: { from: '2027-01-16', to: '2027-01-17', title: LONG_PLACE },
  });
  const place = await learner.api.addPickup({
    body: { label: LONG_PLACE, place: pickup, note: NOTE, isDefault: true },
  });
  return { pastLesson, liveLesson, lesson, request, entry, place };
}

async function riding(town, { learner, rider, driver, busyDriver }) {
  const past = await rideAfter(town, ['arriving', 'arrived', 'on_trip'], {
    rider: learner,
    driver,
  });
  await driver.api.changeStatus({
    params: past.ride,
    body: { status: 'completed', fareCash: 9, cashReceived: 5 },
  });
  await driver.api.changeTerms({ body: { online: false } });

  await rider.api.changePreferences({ body: { pickupCode: true } });
  const { ride } = await rideAfter(town, ['arriving'], { rider, driver: busyDriver });
  await busyDriver.ping(town.place(0.5, 0.4));
  return { pastRide: past.ride, ride };
}

/** Fills a town with long-named people in the middle of a working day, and with their records. */
export async function busyTown(town, language) {
  const people = {
    learner: await town.customer(named('Learner')),
    pupil: await town.customer(named('Pupil')),
    rider: await town.customer(named('Rider')),
    operator: await town.customer({ ...named('Operator'), operator: true }),
    instructor: await town.instructor({ ...named('Instructor'), vehicle: CAR }),
    driver: await town.driver({ ...named('Driver'), vehicle: CAR }),
    busyDriver: await town.driver({ ...named('Cabbie'), vehicle: CAR }),
    applicant: await town.applicant({ ...named('Applicant'), vehicle: CAR }),
  };
  for (const { api } of Object.values(people)) await api.changePreferences({ body: { language } });

  const records = { ...(await teaching(town, people)), ...(await riding(town, people)) };

  const { learner, pupil, rider } = people;
  await link(learner, rider);
  await learner.api.inviteFamily({ body: { invitePhone: '+447700900999' } });
  await pupil.api.inviteFamily({ body: { invitePhone: learner.phone } });

  const newcomer = { session: await town.server.signIn('newcomer') };
  return { ...people, ...records, newcomer, link: await link(rider, learner) };
}
