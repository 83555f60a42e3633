import { PickupsScreen } from './PickupsScreen';

export const pickupsScreens = {
  Pickups: { screen: PickupsScreen, linking: 'pickups' },
};
