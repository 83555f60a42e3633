export const inbox = {
  title: 'Notifications',
  bell: 'Notifications, {{unread}} unread',
  unread: 'Unread',
  markAllRead: 'Mark all as read',
  today: 'Today, {{time}}',
  empty: 'Nothing yet. News of your lessons and rides will show here.',
  channel: 'Lessons and rides',
  off: {
    title: 'Alerts are off on this device',
    message: 'You will see a banner while the app is open, but nothing when it is not.',
    allow: 'Turn on alerts',
  },
  reminder: {
    dayAhead: 'Driving lesson tomorrow',
    hourAhead: 'Driving lesson in an hour',
    body: '{{when}}. Open the app for the latest.',
  },
  arriving: {
    lesson: 'Your instructor should be arriving',
    ride: 'Your driver should be arriving',
    body: 'Open the app to see where the car is.',
  },
};
