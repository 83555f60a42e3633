import { GalleryScreen } from './GalleryScreen';
import { ProfileScreen } from './ProfileScreen';

export const accountScreens = {
  Profile: { screen: ProfileScreen, linking: 'profile' },
  Gallery: { screen: GalleryScreen, linking: 'gallery', if: (): boolean => __DEV__ },
};
