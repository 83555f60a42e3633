import type { Notification } from '@dlt/domain/contract/notifications';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { serverNow } from '@/config/serverClock';
import { colours, radii } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { iconOf, isSetback } from '@/utils/notifications';

interface InboxEntryProps {
  notification: Notification;
  onOpen: (notification: Notification) => void;
}

export const InboxEntry = memo(function InboxEntry({
  notification,
  onOpen,
}: InboxEntryProps): ReactNode {
  const { t } = useTranslation();
  const { day, time, dayAndTime } = useFormats();
  const { title, body, sentAt, read } = notification;
  const isFromToday = day(sentAt) === day(serverNow());

  return (
    <Card onPress={() => onOpen(notification)} style={!read && styles.unread}>
      <Row align="flex-start" gap={12}>
        <Icon
          name={iconOf(notification)}
          size={22}
          colour={isSetback(notification) ? colours.warningInk : colours.ink}
        />
        <Column gap={4} grow>
          <Text weight={read ? 'medium' : 'semibold'}>{title}</Text>
          <Text size="small">{body}</Text>
          <Text size="caption" tone="muted">
            {isFromToday ? t('inbox.today', { time: time(sentAt) }) : dayAndTime(sentAt)}
          </Text>
        </Column>
        {!read && <View role="img" aria-label={t('inbox.unread')} style={styles.dot} />}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  unread: { backgroundColor: colours.unread },
  dot: {
    width: 8,
    height: 8,
    marginTop: 6,
    borderRadius: radii.pill,
    backgroundColor: colours.focus,
  },
});
