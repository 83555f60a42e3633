import { ApplyScreen } from './ApplyScreen';
import { StandingScreen } from './StandingScreen';

export const onboardingScreens = {
  Apply: { screen: ApplyScreen, linking: 'apply' },
  Standing: { screen: StandingScreen, linking: 'standing' },
};
