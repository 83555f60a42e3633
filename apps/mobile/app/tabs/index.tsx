import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams, StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JobListScreen } from '@/app/screens/job/JobListScreen';
import type { IconName } from '@/components/Icon';
import { Bell } from '@/components/Bell';
import { OnlinePill } from '@/components/OnlinePill';
import { TabAccessories } from '@/components/Screen';
import { TabBar } from '@/components/TabBar';
import { useMe } from '@/hooks/useAccount';
import { BookingsScreen } from '../screens/bookings/BookingsScreen';
import { CashScreen } from '../screens/cash/CashScreen';
import { DiaryScreen } from '../screens/diary/DiaryScreen';
import { FamilyScreen } from '../screens/family/FamilyScreen';
import { DashboardScreen } from '../screens/job/DashboardScreen';
import { HomeScreen } from '../screens/ride/HomeScreen';
import { MoreScreen } from './MoreScreen';
import { TABS_BY_SIDE, useSide, type TabName } from './sides';

/** `atWork` says which side a tab is on. More is on both. */
const TABS: Record<TabName, { screen: ComponentType; icon: IconName; atWork?: boolean }> = {
  Home: { screen: HomeScreen, icon: 'home-outline', atWork: false },
  Bookings: { screen: BookingsScreen, icon: 'calendar-outline', atWork: false },
  Family: { screen: FamilyScreen, icon: 'people-outline', atWork: false },
  Dashboard: { screen: DashboardScreen, icon: 'speedometer-outline', atWork: true },
  Diary: { screen: DiaryScreen, icon: 'calendar-outline', atWork: true },
  Jobs: { screen: JobListScreen, icon: 'car-outline', atWork: true },
  Cash: { screen: CashScreen, icon: 'cash-outline', atWork: true },
  More: { screen: MoreScreen, icon: 'grid-outline' },
};

export const tabPaths = Object.fromEntries(
  Object.keys(TABS).map((name) => [name, name.toLowerCase()]),
);

type TabRoutes = Record<TabName, undefined>;
const Tab = createBottomTabNavigator<TabRoutes>();

const CUSTOMER_ACCESSORIES = { left: <Bell /> };
const PROVIDER_ACCESSORIES = { left: <Bell />, right: <OnlinePill /> };

/** Both sides' tabs are routes, so a link can open any of them; the bar shows one side's four. */
export function Tabs(
  _props: StaticScreenProps<NavigatorScreenParams<TabRoutes> | undefined>,
): ReactNode {
  const { providerKind } = useMe();
  const [side] = useSide();
  const names = new Set([...TABS_BY_SIDE.customer, ...TABS_BY_SIDE[providerKind ?? 'customer']]);

  return (
    <TabAccessories value={side === 'customer' ? CUSTOMER_ACCESSORIES : PROVIDER_ACCESSORIES}>
      <Tab.Navigator
        initialRouteName={TABS_BY_SIDE[side][0]}
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <BarForSide {...props} />}
      >
        {[...names].map((name) => (
          <Tab.Screen key={name} name={name} component={TABS[name].screen} />
        ))}
      </Tab.Navigator>
    </TabAccessories>
  );
}

function BarForSide({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const [side, setAtWork] = useSide();
  const current = state.routeNames[state.index] as TabName;
  const { atWork } = TABS[current];

  useEffect(() => {
    if (atWork !== undefined) setAtWork(atWork);
  }, [atWork, setAtWork]);

  const tabs = TABS_BY_SIDE[side].map((name) => ({
    name,
    label: t(`shell.tabs.${name}`),
    icon: TABS[name].icon,
  }));
  return <TabBar tabs={tabs} current={current} onChoose={(name) => navigation.navigate(name)} />;
}
