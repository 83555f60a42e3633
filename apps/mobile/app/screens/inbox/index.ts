import { InboxScreen } from './InboxScreen';

export const inboxScreens = {
  Inbox: { screen: InboxScreen, linking: 'inbox' },
};
