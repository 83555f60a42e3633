import { picture } from '../applications';
import { chooseAccount } from '../demoSignIn';
import { at, during, TUESDAY } from '../diaries';
import { MONDAY, WORKING_WEEK } from '../scene';

async function photoForm() {
  const body = new FormData();
  body.append('file', new Blob([await picture().jpeg().toBuffer()]), 'photo.jpg');
  return { body };
}

/**
 * Input with which each endpoint succeeds in the busy scene, by its name and a remark. An endpoint
 * that needs no input is left out, and input that is good only once comes from a function.
 */
export function inputsFor(scene, { origin, identity }) {
  const { town, customer, instructor, applicant, link, invitation, offer } = scene;
  const { lesson, pastLesson, nextLesson } = scene;
  const [here, there] = [town.place(1, 1), town.place(-1, 2)];
  const point = { lat: here.lat, lon: here.lon };
  const idOf = ({ id }) => ({ params: { id } });
  const pickup = { body: { label: 'School', place: here } };
  const entry = { body: { ...during('15:00', '16:00'), title: 'A pupil', place: here } };
  const file = { params: { userId: applicant.id } };
  const [, , secret] = customer.feed.path.split('/');

  return {
    beginSignIn: {
      query: {
        redirect_uri: `${origin}/app/signed-in`,
        state: 's',
        nonce: 'n',
        code_challenge: 'c',
      },
    },
    redeemCode: async () => ({ body: (await chooseAccount(origin, 'sample-rider')).grant }),
    openSession: async () => ({ body: { idToken: await identity.idTokenFor('someone') } }),
    putMe: { body: { name: 'Sample Renamed', phone: '07700 900999' } },
    changePreferences: { body: { language: 'es', mutedTopics: ['family'] } },

    getTile: { params: { z: 6, x: 31, y: 20 } },
    searchPlaces: { query: { q: '12 High St', ...point } },
    nearestPlace: { query: point },
    addPickup: pickup,
    replacePickup: { ...idOf(customer.pickup), ...pickup },
    removePickup: idOf(customer.pickup),

    upload: photoForm,
    'getUpload, a portrait': { params: { id: instructor.form.photos.portrait } },
    'getUpload, a licence': { params: { id: instructor.form.photos.licence } },
    'getUpload, an unverified portrait': { params: { id: applicant.form.photos.portrait } },
    "apply, with the provider's photos": { body: instructor.form },
    changeTerms: { body: { online: true, serviceArea: { ...point, radiusKm: 15 } } },
    getProviderFile: { params: { userId: instructor.id } },
    reviewProvider: { ...file, body: { decision: 'rejected', reason: 'Blurred' } },

    listInstructors: { query: point },
    getInstructor: { ...idOf(instructor), query: point },
    listStarts: {
      ...idOf(instructor),
      query: { from: TUESDAY, to: TUESDAY, durationMin: 120, ...point },
    },
    addSlot: { body: during('18:00', '20:00') },
    removeSlot: idOf(instructor.slot),
    removeTime: { query: during('14:00', '15:00') },
    setWeeklyHours: { body: { hours: WORKING_WEEK.slice(1) } },
    addDaysOff: { body: { from: '2027-02-01', to: '2027-02-05' } },
    removeDaysOff: idOf(instructor.daysOff),
    addPrivateEntry: entry,
    replacePrivateEntry: { ...idOf(instructor.entry), ...entry },
    removePrivateEntry: idOf(instructor.entry),
    bookLesson: {
      body: {
        instructorId: instructor.id,
        start: at('12:00'),
        durationMin: 90,
        pickup: here,
        dropOff: there,
      },
    },
    changeLesson: {
      ...idOf(nextLesson),
      body: { start: at('10:00'), pickup: here, dropOff: there },
    },
    readCalendarFeed: { params: { secret } },

    estimateFares: { body: { pickup: here, destination: there } },
    requestRide: { body: { pickup: here, destination: there, carClass: 'economy' } },
    acceptOffer: idOf(offer),
    declineOffer: idOf(offer),
    getTrip: idOf(lesson),
    'changeStatus, to arrive': { ...idOf(lesson), body: { status: 'arrived' } },
    'changeStatus, to cancel': { ...idOf(lesson), body: { status: 'cancelled', reason: 'Unwell' } },
    confirmPickup: idOf(lesson),
    rateTrip: { ...idOf(pastLesson), body: { stars: 5 } },
    closeTrip: { ...idOf(lesson), body: { reason: 'Left open' } },
    recordCash: { ...idOf(pastLesson), body: { cashReceived: 38 } },

    ping: { body: { ...point, at: at('09:05', MONDAY) } },
    getProviderLocation: idOf(lesson),
    setCustomerVisible: { ...idOf(lesson), body: { visible: false } },
    getCustomerLocation: idOf(lesson),

    inviteFamily: { body: { invitePhone: '07700 900998' } },
    acceptInvitation: { ...idOf(invitation), body: { code: invitation.code } },
    dismissInvitation: idOf(invitation),
    setSharing: { params: link.params, body: { sharing: true, tripId: lesson.id } },
    endFamilyLink: { params: link.params },
    getFamilyLocation: { params: link.params },
    markRead: { body: {} },
  };
}
