export const map = {
  recentre: 'Recentre the map',
  noStreets: 'Streets cannot be shown here just now.',
  lastSeen: {
    seconds: 'Last seen {{count}} s ago',
    minutes: 'Last seen {{count}} min ago',
    hours: 'Last seen {{count}} h ago',
  },
};
