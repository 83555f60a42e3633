import { MAX_UNREAD } from '@dlt/domain/contract/notifications';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { colours, radii, textSizes } from '@/constants/theme';
import { unreadCount } from '@/device/notifications/gateway';
import { useObservable } from '@/hooks/useObservable';

export function Bell(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useObservable(unreadCount);
  const unread = count < MAX_UNREAD ? `${count}` : `${MAX_UNREAD - 1}+`;

  return (
    <Tappable
      aria-label={count > 0 ? t('inbox.bell', { unread }) : t('inbox.title')}
      onPress={() => navigation.navigate('Inbox')}
      style={styles.bell}
    >
      <Icon name="notifications-outline" />
      {count > 0 && (
        <View style={styles.count}>
          <Text
            centred
            weight="semibold"
            tone="inverse"
            allowFontScaling={false}
            style={styles.digits}
          >
            {unread}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bell: { alignItems: 'center' },
  // Enlarged, the count would hide its bell.
  digits: { fontSize: textSizes.caption, lineHeight: 15 },
  count: {
    position: 'absolute',
    top: 3,
    right: 2,
    minWidth: 19,
    paddingHorizontal: 3,
    borderWidth: 2,
    borderColor: colours.paper,
    borderRadius: radii.pill,
    backgroundColor: colours.danger,
  },
});
