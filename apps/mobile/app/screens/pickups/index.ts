import { EditPickupScreen } from './EditPickupScreen';
import { PickupsScreen } from './PickupsScreen';

export const pickupsScreens = {
  Pickups: { screen: PickupsScreen, linking: 'pickups' },
  Pickup: { screen: EditPickupScreen, linking: 'pickups/:idOrKind' },
};
