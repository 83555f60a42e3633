import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createStaticNavigation,
  DefaultTheme,
  type StaticParamList,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colours } from '@/constants/theme';
import { DemoStrip } from '@/demo';
import { accountScreens } from './screens/account';
import { bookingsScreens } from './screens/bookings';
import { diaryScreens } from './screens/diary';
import { familyScreens } from './screens/family';
import { inboxScreens } from './screens/inbox';
import { jobScreens } from './screens/job';
import { lessonScreens } from './screens/lesson';
import { onboardingScreens } from './screens/onboarding';
import { operatorScreens } from './screens/operator';
import { pickupsScreens } from './screens/pickups';
import { rideScreens } from './screens/ride';
import { settingsScreens } from './screens/settings';
import { Tabs, tabPaths } from './tabs';
import { InboxWatcher } from './watchers/InboxWatcher';
import { LocationSharing } from './watchers/LocationSharing';
import { OfferWatcher } from './watchers/OfferWatcher';
import { TripKeeper } from './watchers/TripKeeper';

/** What keeps running whichever screen is in front. */
function Surroundings({ children }: PropsWithChildren): ReactElement {
  return (
    <BottomSheetModalProvider>
      <DemoStrip />
      {children}
      <InboxWatcher />
      <LocationSharing />
      <OfferWatcher />
      <TripKeeper />
    </BottomSheetModalProvider>
  );
}

const Stack = createNativeStackNavigator({
  initialRouteName: 'Tabs',
  // From iOS 26 a swipe anywhere would go back, also one that means to drag a map.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  layout: Surroundings,
  screens: {
    Tabs: { screen: Tabs, linking: { path: '', screens: tabPaths } },
    ...accountScreens,
    ...rideScreens,
    ...pickupsScreens,
    ...lessonScreens,
    ...bookingsScreens,
    ...jobScreens,
    ...diaryScreens,
    ...onboardingScreens,
    ...operatorScreens,
    ...inboxScreens,
    ...familyScreens,
    ...settingsScreens,
  },
});

type Routes = StaticParamList<typeof Stack>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation learns our routes
    interface RootParamList extends Routes {}
  }
}

const Container = createStaticNavigation(Stack);
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colours.fill } };
const linking = {
  prefixes: ['drivinglessonstaxi://'],
  config: { path: 'app', initialRouteName: 'Tabs' },
};

export function Navigation(): ReactNode {
  const { t } = useTranslation();
  return (
    <Container
      theme={theme}
      linking={linking}
      documentTitle={{
        formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}
    />
  );
}
