import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipChoice, ChipStrip } from '@/components/Chip';
import { Screen } from '@/components/Screen';
import { GUTTER } from '@/constants/theme';
import { DecisionLog } from './DecisionLog';
import { ProviderList } from './ProviderList';
import { Queue } from './Queue';
import { TripsUnderWay } from './TripsUnderWay';

const SECTIONS = ['queue', 'providers', 'trips', 'log'] as const;
type Section = (typeof SECTIONS)[number];

const LISTS = { queue: Queue, providers: ProviderList, trips: TripsUnderWay, log: DecisionLog };

export function OperatorScreen({
  route,
}: StaticScreenProps<{ section?: Section } | undefined>): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const current = SECTIONS.find((section) => section === route.params?.section) ?? 'queue';
  const List = LISTS[current];

  return (
    <Screen wide bleed title={t('shell.more.operator')}>
      <View style={styles.sections}>
        <ChipStrip>
          <ChipChoice
            label={t('shell.more.operator')}
            options={SECTIONS.map((value) => ({ value, label: t(`operator.${value}.title`) }))}
            value={current}
            onChange={(section) => navigate('Operator', { section })}
          />
        </ChipStrip>
      </View>
      <List />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 4 },
});
