import { JobScreen } from './JobScreen';

export const jobScreens = {
  // A step's swipe begins at the left edge, where iOS would take it for going back.
  Job: { screen: JobScreen, linking: 'job/:tripId', options: { gestureEnabled: false } },
};
