import type { ComponentType } from 'react';
import { ProfileScreen } from './ProfileScreen';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would stay in a release
const Gallery: ComponentType = __DEV__ ? require('./GalleryScreen').GalleryScreen : () => null;

export const accountScreens = {
  Profile: { screen: ProfileScreen, linking: 'profile' },
  Gallery: { screen: Gallery, linking: 'gallery', if: (): boolean => __DEV__ },
};
