export const settings = {
  copied: 'Copied',
  notCopied: 'That could not be copied.',
  notifications: {
    title: 'Notifications',
    note: 'What you switch off raises no alert, but still reaches your inbox.',
    trips: { title: 'Trips under way', detail: 'On the way, arrived, finished' },
    bookings: { title: 'Lesson bookings', detail: 'Requests, answers and changes' },
    reminders: { title: 'Reminders', detail: 'Before a lesson' },
    family: { title: 'Family', detail: 'When a shared trip starts and ends' },
  },
  preferences: 'Preferences',
  pickupCode: {
    title: 'Pickup code',
    detail:
      'New bookings get {{digits}} digits that your driver or instructor must enter to start.',
  },
  language: 'Language',
  permissions: {
    title: 'Permissions',
    location: 'Location',
    notifications: 'Notifications',
    access: {
      granted: 'Allowed',
      always: 'Allowed',
      whileInUse: 'Allowed while using the app',
      approximate: 'Approximate only',
      switchedOff: 'Switched off on this phone',
      denied: 'Not allowed',
      unasked: 'Tap to allow',
    },
  },
  account: {
    title: 'Account',
    profile: 'Name and phone number',
    userId: 'My user id',
    copyId: 'Copy my user id',
    download: 'Download my data',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'This device will stop sending your location and forget your account. Your bookings stay as they are.',
  },
  otherDevices: {
    action: 'Sign out other devices',
    summary: 'If a phone is lost or given away',
    title: 'Sign out other devices?',
    message:
      'They lose your account, and your family’s location, at once. You stay signed in here. If a phone is lost, change your sign-in password too.',
    confirm: 'Sign them out',
    done: 'Only this device is signed in now.',
  },
  deletion: {
    action: 'Delete account',
    warning: 'This happens at once and cannot be undone.',
    effects:
      'Your profile, photos, documents, saved places and family links are erased. Future lessons are cancelled. Past trips keep only their date, class, amount and stars.',
    prompt: 'Type {{word}}',
    done: 'Your account has been deleted.',
  },
  privacy: {
    title: 'Your data',
    intro:
      'The firm that runs this service keeps your data on its own server. The app has no adverts or analytics, and holds no card details.',
    summary: 'What is collected, who sees it and for how long',
    seenBy: 'Who sees it',
    keptFor: 'For how long',
    profile: {
      what: 'Your name and phone number',
      who: 'The other side of a booking sees your name, and your number from when it is accepted until it ends. Your family links and the operator see your name.',
      kept: 'Until you delete your account.',
    },
    location: {
      what: 'Your location',
      who: 'Family, while sharing is on. Your driver or instructor before a pickup, if you allow it. If you drive or teach: your customer, from setting off until the trip ends.',
      kept: 'Only your latest position, for {{positionHours}} hours. No route is kept.',
    },
    trips: {
      what: 'Trips, notes, cash and ratings',
      who: 'You and the other side. A driver who is offered your ride sees its pickup and destination, and family see your current trip while sharing is on. Ratings show without your name.',
      kept: 'Until either side deletes their account. Then only the date, class, amount and stars stay.',
    },
    own: {
      what: 'Saved places, diary and inbox',
      who: 'Only you. Learners see when an instructor is free, and nothing else of the diary.',
      kept: 'Until you delete your account, at the latest.',
    },
    family: {
      what: 'Family links and invited numbers',
      who: 'The two people in a link. An invitation does not name you until it is accepted.',
      kept: 'Until a day after the link ends. An invitation ends after {{invitationDays}} days.',
    },
    documents: {
      what: 'Documents and photos, if you drive or teach',
      who: 'You and the operator. Customers see your verified name, portrait and car, and what was checked, but never your documents.',
      kept: 'Until a week after they are replaced, or until you delete your account.',
    },
  },
};
