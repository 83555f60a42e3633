import { CalendarFeedScreen } from './CalendarFeedScreen';
import { ServiceAreaScreen } from './ServiceAreaScreen';
import { TermsScreen } from './TermsScreen';
import { WeeklyHoursScreen } from './WeeklyHoursScreen';

export const diaryScreens = {
  WeeklyHours: { screen: WeeklyHoursScreen, linking: 'weekly-hours' },
  Terms: { screen: TermsScreen, linking: 'terms' },
  ServiceArea: { screen: ServiceAreaScreen, linking: 'service-area' },
  CalendarFeed: { screen: CalendarFeedScreen, linking: 'calendar-feed' },
};
