import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { announce, announceFailure } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { CopyButton } from '@/components/CopyButton';
import { Empty } from '@/components/Empty';
import { Row } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { API_URL } from '@/config/apiUrl';
import { useFormats } from '@/hooks/useFormats';
import {
  useGetCalendarFeedQuery,
  useRenewCalendarFeedMutation,
  useRevokeCalendarFeedMutation,
} from '@/store/diary';

export function CalendarFeedScreen(): ReactNode {
  const { t } = useTranslation();
  const { day } = useFormats();
  const [renew, { data: made, isLoading }] = useRenewCalendarFeedMutation();
  const [revoke] = useRevokeCalendarFeedMutation();
  const [asking, setAsking] = useState<'renew' | 'revoke'>();

  return (
    <Screen title={t('shell.more.calendarFeed')}>
      <Loaded query={useGetCalendarFeedQuery()} rows={2}>
        {({ createdAt }) =>
          createdAt ? (
            <>
              <Callout
                signal="success"
                icon="checkmark-circle-outline"
                title={t('diary.feed.onSince', { day: day(createdAt) })}
                message={t('diary.feed.delay')}
              />
              {made?.createdAt === createdAt && <NewLink url={API_URL + made.path} />}
              <Button
                online
                variant="outlined"
                label={t('diary.feed.renew')}
                onPress={() => setAsking('renew')}
              />
              <Button
                online
                variant="quietDanger"
                label={t('diary.feed.revoke')}
                onPress={() => setAsking('revoke')}
              />
            </>
          ) : (
            <Empty icon="calendar-outline" message={t('diary.feed.intro')}>
              <Button
                online
                label={t('diary.feed.create')}
                busy={isLoading}
                onPress={() => renew().unwrap().catch(announceFailure)}
              />
            </Empty>
          )
        }
      </Loaded>
      <Callout icon="lock-closed-outline" message={t('diary.feed.privacy')} />
      {asking && (
        <ConfirmSheet
          open
          danger={asking === 'revoke'}
          onClose={() => setAsking(undefined)}
          title={t(`diary.feed.${asking}`)}
          message={t('diary.feed.oldLinkStops')}
          confirmLabel={t(`diary.feed.${asking}`)}
          onConfirm={() => (asking === 'renew' ? renew() : revoke()).unwrap()}
        />
      )}
    </Screen>
  );
}

function NewLink({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const subscribe = (): Promise<void> =>
    Linking.openURL(url.replace(/^https?/, 'webcal')).catch(() =>
      announce({ signal: 'warning', message: t('diary.feed.noCalendarApp') }),
    );

  return (
    <Card highlighted>
      <Text>{t('diary.feed.shownOnce')}</Text>
      <Row>
        <Text selectable grow size="small" weight="medium">
          {url}
        </Text>
        <CopyButton label={t('diary.feed.copy')} text={url} />
      </Row>
      <Button icon="calendar-outline" label={t('diary.feed.subscribe')} onPress={subscribe} />
    </Card>
  );
}
