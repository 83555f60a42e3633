import { PickupScreen } from './PickupScreen';
import { PickupsScreen } from './PickupsScreen';

export const pickupsScreens = {
  Pickups: { screen: PickupsScreen, linking: 'pickups' },
  Pickup: { screen: PickupScreen, linking: 'pickups/:idOrKind' },
};
