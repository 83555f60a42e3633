import { CalendarFeedScreen } from './CalendarFeedScreen';
import { DaysOffScreen } from './DaysOffScreen';
import { PrivateEntryScreen } from './PrivateEntryScreen';
import { ServiceAreaScreen } from './ServiceAreaScreen';
import { TermsScreen } from './TermsScreen';
import { WeeklyHoursScreen } from './WeeklyHoursScreen';

export const diaryScreens = {
  WeeklyHours: { screen: WeeklyHoursScreen, linking: 'weekly-hours' },
  DaysOff: { screen: DaysOffScreen, linking: 'days-off/:date' },
  PrivateEntry: { screen: PrivateEntryScreen, linking: 'private-entry/:date/:entryId?' },
  Terms: { screen: TermsScreen, linking: 'terms' },
  ServiceArea: { screen: ServiceAreaScreen, linking: 'service-area' },
  CalendarFeed: { screen: CalendarFeedScreen, linking: 'calendar-feed' },
};
