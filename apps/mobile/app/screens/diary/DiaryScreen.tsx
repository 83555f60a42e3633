import { mondayOf, type LocalDate } from '@dlt/domain/calendar';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Column } from '@/components/Layout';
import { Loaded, visibleData } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { StandingNotice } from '@/components/StandingNotice';
import { Text } from '@/components/Text';
import { colours, GUTTER } from '@/constants/theme';
import { useRegion } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useToday';
import { useGetDiaryQuery } from '@/store/diary';
import { DaySheet } from './DaySheet';
import { DayHeads } from './grid/DayHeads';
import { daysOf, USUAL_HEIGHT } from './grid/layout';
import { Legend } from './grid/Legend';
import { WeekGrid } from './grid/WeekGrid';
import { Requests } from './Requests';
import { WeekBar } from './WeekBar';

export function DiaryScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { timeZone } = useRegion();
  const today = useToday();
  const [monday = mondayOf(today), setMonday] = useState<LocalDate>();
  const [openDate, setOpenDate] = useState<LocalDate>();

  const query = useGetDiaryQuery({ query: { date: monday } });
  const week = visibleData(query);
  const days = useMemo(() => (week ? daysOf(week, timeZone) : []), [week, timeZone]);
  const openDay = days.find(({ date }) => date === openDate);
  // These are the same in every week, so they stay put while another loads.
  const { requests = [], hasWeeklyHours = true } = query.data ?? {};

  return (
    <Screen bleed title={t('shell.tabs.Diary')}>
      <ScrollView stickyHeaderIndices={[1]}>
        <Column style={styles.notices}>
          <StandingNotice />
          <Requests requests={requests} />
          {!hasWeeklyHours && (
            <Callout signal="accent" message={t('diary.weeklyHours.missing')}>
              <Button
                variant="outlined"
                label={t('diary.weeklyHours.set')}
                onPress={() => navigate('WeeklyHours')}
              />
            </Callout>
          )}
          <Text size="small" tone="muted">
            {t('diary.lookInDaily')}
          </Text>
        </Column>
        <View style={styles.heads}>
          <WeekBar monday={monday} onChange={setMonday} />
          <DayHeads days={days} onChoose={setOpenDate} />
        </View>
        <Loaded query={query} rows={1} rowHeight={USUAL_HEIGHT}>
          {() => <WeekGrid days={days} />}
        </Loaded>
        <Column style={styles.key}>
          <Legend />
          <Text size="small" tone="muted">
            {t('diary.howTo')}
          </Text>
        </Column>
      </ScrollView>
      {openDay && <DaySheet day={openDay} onClose={() => setOpenDate(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: GUTTER, paddingTop: 12 },
  heads: { backgroundColor: colours.paper },
  key: { padding: GUTTER },
});
