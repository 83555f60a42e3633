import { JobScreen } from './JobScreen';

export const jobScreens = {
  Job: { screen: JobScreen, linking: 'job/:tripId' },
};
