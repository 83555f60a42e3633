import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { colours } from '@/constants/theme';
import { useViewers } from '@/hooks/useViewers';

/** Who can see my location now. It draws nothing when nobody can. */
export function WatchedBy(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const watching = useViewers().currentData?.filter((link) => link.sharing);
  if (!watching?.length) return null;

  return (
    <Tappable onPress={() => navigate('Tabs', { screen: 'Family' })}>
      <Row>
        <Icon name="eye-outline" size={20} colour={colours.link} />
        <Text grow size="small" weight="medium">
          {t('family.watchedBy', { names: watching.map((link) => link.viewerName).join(', ') })}
        </Text>
        <Icon name="chevron-forward" size={18} colour={colours.faint} />
      </Row>
    </Tappable>
  );
}
