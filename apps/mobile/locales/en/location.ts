export const location = {
  allow: 'Allow location',
  openSettings: 'Open settings',
  browserSettings: "You can change this in your browser's settings for this site.",
  problem: {
    unasked: 'Use your location?',
    denied: 'Location is not allowed',
    switchedOff: 'Location is switched off on this phone',
    approximate: 'Precise location is off',
  },
  need: {
    pickup: 'Without it, set your pickup by searching or moving the pin.',
    work: 'You need it to go online or set off, so that customers can watch you come.',
    sharing: 'Without it, the people you choose cannot see where you are.',
  },
  always: {
    title: 'Keep sharing with the app closed?',
    message:
      'Allow location all the time, and your position keeps updating even if your phone closes the app. It is sent only while you are online, on a job or sharing.',
    allow: 'Allow all the time',
  },
  service: {
    title: 'Sharing your position',
    body: 'Open the app to go offline or stop sharing.',
  },
};
