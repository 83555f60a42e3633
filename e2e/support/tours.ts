import { LONG_PLACE, SURNAMES } from './busyTown';

const radio = (name) => (page) => page.getByRole('radio', { name }).first().click();
const confirm = (name) => (page) =>
  page.getByRole('button', { name, disabled: false }).press('Enter');

const moveRide =
  (status, more) =>
  ({ busyDriver, ride }) =>
    busyDriver.api.changeStatus({ params: ride, body: { status, ...more } });

async function board(cast) {
  await cast.rider.api.confirmPickup({ params: cast.ride });
  await moveRide('on_trip')(cast);
}

const goOnline = ({ driver }) => driver.api.changeTerms({ body: { online: true } });

async function offerRide(_page, { driver, pupil }, town) {
  await driver.ping(town.place(0, 0));
  const [pickup, destination] = [1, 2].map((km) => town.place(km, 0, LONG_PLACE));
  await pupil.api.requestRide({ body: { pickup, destination, carClass: 'economy' } });
}

/**
 * The screens that each person of the busy town opens, in the words `t`. In a stop's `path`,
 * `:name` is the id of that record. `shows` is text that proves the screen has its content,
 * `sheets` are the buttons or gestures that each open one, and `after` is what happens first.
 */
export const toursIn = (t) => ({
  learning: {
    learner: [
      { path: 'home', shows: t.ride.home.lessonDetail },
      {
        path: 'instructors',
        shows: SURNAMES,
        sheets: [LONG_PLACE, t.booking.sort.soonest, t.booking.filter.maxPrice],
      },
      { path: 'instructors/:instructor', shows: t.booking.checked },
      { path: 'instructors/:instructor/book', shows: t.booking.partOfDay.afternoon },
      {
        path: 'instructors/:instructor/book?purpose=places&lessonId=:lesson',
        shows: t.common.cashOnly,
      },
      { path: 'bookings', shows: SURNAMES },
      { path: 'trip/:lesson', shows: SURNAMES, sheets: [t.job.cancel.lesson.confirm] },
      { path: 'trip/:pastRide', shows: SURNAMES, sheets: [radio(/^4/)] },
      { path: 'tracking/:request', shows: t.tracking.headline.requested },
      { path: 'pickups', shows: LONG_PLACE },
      { path: 'pickups/:place', shows: LONG_PLACE, sheets: [t.places.movePin] },
      { path: 'inbox', shows: SURNAMES },
      { path: 'more', shows: SURNAMES },
      { path: 'profile', shows: t.shell.profile.intro },
      {
        path: 'settings',
        shows: t.settings.deletion.action,
        sheets: [t.settings.language, t.settings.signOut.action, t.settings.deletion.action],
      },
      { path: 'privacy', shows: t.settings.privacy.intro },
    ],
  },

  riding: {
    learner: [
      {
        path: 'family',
        shows: SURNAMES,
        sheets: [t.family.invite.action, t.family.accept.action, t.family.revoke.action],
      },
      { path: 'family/:link', shows: 'Mercedes' },
      { path: 'ride', shows: t.ride.unset.destination, sheets: [t.ride.choose.destination] },
      {
        path: 'ride?retryOf=:pastRide',
        shows: t.ride.about.van,
        sheets: [t.ride.addNote, radio(t.common.carClass.custom)],
      },
    ],
    rider: [
      {
        path: 'tracking/:ride',
        shows: t.tracking.headline.arriving,
        sheets: [t.family.share.action],
      },
    ],
    busyDriver: [
      {
        after: moveRide('arrived'),
        path: 'dashboard',
        shows: SURNAMES,
        sheets: [confirm(t.job.step.on_trip), t.job.cancel.ride.confirm],
      },
      { after: board, path: 'job/:ride', shows: SURNAMES, sheets: [confirm(t.job.step.completed)] },
    ],
    driver: [
      { path: 'jobs', shows: t.trips.upcoming },
      { after: goOnline, path: 'dashboard', shows: t.job.takings.today, sheets: [offerRide] },
    ],
  },

  teaching: {
    instructor: [
      { path: 'dashboard', shows: SURNAMES },
      { path: 'job/:liveLesson', shows: SURNAMES },
      {
        path: 'diary',
        shows: SURNAMES,
        sheets: [/^\p{L}+,? 12 (de )?\p{L}+$/u, t.diary.plan, t.common.decline],
      },
      { path: 'trip/:request', shows: SURNAMES },
      { path: 'weekly-hours', shows: t.diary.weeklyHours.addShift },
      { path: 'days-off/2027-01-20', shows: LONG_PLACE },
      { path: 'private-entry/2027-01-12/:entry', shows: LONG_PLACE },
      { path: 'terms', shows: t.diary.terms.breakHint },
      { path: 'service-area', shows: t.diary.area.limit },
      { path: 'calendar-feed', shows: t.diary.feed.create },
      { path: 'cash', shows: SURNAMES, sheets: [t.cash.markPaid] },
      { path: 'standing', shows: t.onboarding.checked },
      { path: 'more', shows: t.shell.more.terms },
    ],
  },

  joining: {
    stranger: [{ path: '', shows: t.shell.signIn.headline }],
    newcomer: [{ path: '', shows: t.shell.profile.intro }],
    pupil: [{ path: 'apply', shows: t.onboarding.part.role }],
    applicant: [
      { path: 'standing', shows: t.onboarding.standing.pending.title },
      { path: 'apply?step=licence', shows: t.onboarding.intro.licence },
      { path: 'apply?step=vehicle', shows: t.onboarding.intro.vehicle },
      { path: 'apply?step=check', shows: t.onboarding.intro.check },
    ],
    operator: [
      ...['queue', 'providers', 'trips', 'log'].map((section) => ({
        path: `operator?section=${section}`,
        shows: SURNAMES,
      })),
      {
        path: 'operator/providers/:applicant',
        shows: SURNAMES,
        sheets: [t.operator.decision.rejected.action, t.onboarding.part.licence],
      },
    ],
  },
});
