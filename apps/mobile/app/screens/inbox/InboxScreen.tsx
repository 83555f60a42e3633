import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GlyphButton } from '@/components/Button';
import { announceFailure } from '@/components/Banner';
import { Empty } from '@/components/Empty';
import { NotificationHelp } from '@/components/NotificationHelp';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useOpenNotification } from '@/hooks/useOpenNotification';
import { useInboxPagesInfiniteQuery, useMarkReadMutation } from '@/store/inbox';
import { InboxEntry } from './InboxEntry';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const inbox = useInboxPagesInfiniteQuery({ query: {} });
  const [markRead] = useMarkReadMutation();
  const open = useOpenNotification();
  const pages = inbox.currentData?.pages ?? [];

  return (
    <Screen
      bleed
      title={t('inbox.title')}
      right={
        <GlyphButton
          icon="checkmark-done-outline"
          label={t('inbox.markAllRead')}
          disabled={!pages[0]?.unread}
          onPress={() => markRead({ body: {} }).unwrap().catch(announceFailure)}
        />
      }
    >
      <PagedList
        // The first page has a cursor even when it is the last, for polls to wait on.
        query={{ ...inbox, hasNextPage: pages.at(-1)?.hasOlder ?? false }}
        keyOf={({ id }) => id}
        row={(notification) => <InboxEntry notification={notification} onOpen={open} />}
        header={<NotificationHelp />}
        empty={<Empty icon="notifications-outline" message={t('inbox.empty')} />}
        gap={8}
      />
    </Screen>
  );
}
