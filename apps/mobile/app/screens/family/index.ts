import { FamilyMapScreen } from './FamilyMapScreen';

export const familyScreens = {
  FamilyMap: { screen: FamilyMapScreen, linking: 'family/:linkId' },
};
