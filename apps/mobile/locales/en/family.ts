export const family = {
  empty:
    'Invite someone you trust to follow your location and trips. Invitations to your number show here too.',
  sections: { viewer: 'Shared with you', owner: 'Who can see you' },
  watchedBy: 'Sharing your location with {{names}}',
  code: 'Code',
  sharing: { on: 'Can see you at any time', forTrip: 'For this trip only', paused: 'Paused' },
  invite: {
    action: 'Invite someone',
    intro:
      'You will get a code to pass on. Once they enter it, they can see where you are until you pause or revoke it.',
    phone: 'Their phone number',
    submit: 'Get the code',
    pending: 'Invited',
    locked: 'Locked',
    lockedHelp: 'Too many wrong codes were entered. Invite this number again to get a new code.',
    copy: 'Copy the code',
    passOn:
      'We send no message, so give them this code yourself. With this number in their profile, they enter it under Family by {{until}}.',
  },
  accept: {
    invited: 'You are invited to follow someone',
    until: 'Open until {{until}}',
    action: 'Enter the code',
    intro: 'Ask the person who invited you. The code is on their Family screen.',
    submit: 'Accept',
  },
  withdraw: {
    action: 'Cancel invitation',
    title: 'Cancel this invitation?',
    message: 'The code for {{name}} will stop working.',
  },
  dismiss: {
    action: 'Dismiss',
    title: 'Dismiss this invitation?',
    message: 'It will leave your list. Whoever sent it is not told.',
  },
  revoke: {
    action: 'Revoke',
    title: 'Revoke access?',
    message:
      '{{name}} stops seeing you at once. To share again, you would need to invite them again.',
  },
  leave: {
    action: 'Leave',
    title: 'Stop following?',
    message: 'You will not see {{name}} unless they invite you again.',
  },
  share: {
    action: 'Share',
    title: 'Share this trip',
    intro: 'Anyone you switch on here sees you, the car and its plate until the trip ends.',
    nobody: 'Invite someone under Family first. Once they accept, they can follow this trip.',
    manage: 'Open Family',
  },
  map: {
    open: 'View map',
    label: 'Map of their position and trip',
    on: 'Sharing',
    paused: 'Sharing paused',
    pausedHelp: 'The map comes back by itself when they share again.',
    waiting: 'Waiting for their phone to send a position.',
    source: { phone: 'Position of their phone', car: 'Position of the car' },
    awaiting: { ride: 'Waiting for a taxi', lesson: 'Waiting for their instructor' },
    aboard: { ride: 'In a taxi', lesson: 'In a lesson' },
    noTrip: 'Not on a trip',
    ended: 'This location is no longer shared with you.',
  },
};
