import { RideRequestScreen } from './RideRequestScreen';
import { TrackingScreen } from './TrackingScreen';

export const rideScreens = {
  RideRequest: { screen: RideRequestScreen, linking: 'ride' },
  Tracking: { screen: TrackingScreen, linking: 'tracking/:tripId' },
};
