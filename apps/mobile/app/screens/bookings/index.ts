import { TripScreen } from './TripScreen';

export const bookingsScreens = {
  Trip: { screen: TripScreen, linking: 'trip/:tripId' },
};
