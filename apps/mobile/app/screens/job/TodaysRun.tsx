import type { RunStop } from '@dlt/domain/contract/availability';
import type { Lesson } from '@dlt/domain/contract/trips';
import { useNavigation } from '@react-navigation/native';
import { blurred } from '@dlt/domain/travel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Loaded } from '@/components/Loaded';
import { MapWithSheet } from '@/components/MapWithSheet';
import { StandingNotice } from '@/components/StandingNotice';
import { Heading, Text } from '@/components/Text';
import { TownMap } from '@/components/TownMap';
import { useFormats } from '@/hooks/useFormats';
import { useMyPosition } from '@/hooks/useMyPosition';
import { useToday } from '@/hooks/useToday';
import { useGetRunQuery } from '@/store/run';
import { OtherDays } from './OtherDays';
import { RunStopCard } from './RunStopCard';

/** An instructor's Dashboard while they have no lesson under way. */
export function TodaysRun({ upcoming }: { upcoming: Lesson[] }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { navigate } = useNavigation();
  const date = useToday();
  const { position } = useMyPosition();
  const query = useGetRunQuery({ query: { date, ...(position && blurred(position)) } });
  // The list stays in view while a new position retimes its first drive.
  const run = { ...query, currentData: query.data };
  const openDiary = (): void => navigate('Tabs', { screen: 'Diary' });
  const deadlines = upcoming.flatMap(({ expiresAt }) => expiresAt ?? []).sort();

  return (
    <MapWithSheet map={<RunMap stops={run.currentData?.items ?? []} />}>
      <Row wrap justify="space-between">
        <Heading size="title">{t('job.run.title')}</Heading>
        <Text tone="muted">
          {formats.date(date, { weekday: 'long', day: 'numeric', month: 'short' })}
        </Text>
      </Row>
      <StandingNotice />
      {deadlines[0] ? (
        <Card highlighted onPress={openDiary} style={{ paddingVertical: 2 }}>
          <ListRow
            icon="mail-unread-outline"
            title={t('job.run.requests', { count: deadlines.length })}
            detail={t('job.run.answerBy', { time: formats.dayAndTime(deadlines[0]) })}
            accessory={<Icon name="chevron-forward" size={18} />}
          />
        </Card>
      ) : null}
      <Loaded query={run} rows={2}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((stop, index) => <RunStopCard key={stop.id} stop={stop} number={index + 1} />)
          ) : (
            <>
              <Text tone="muted">{t('job.run.empty')}</Text>
              <Button variant="outlined" label={t('job.run.openDiary')} onPress={openDiary} />
            </>
          )
        }
      </Loaded>
      <OtherDays lessons={upcoming} today={date} />
    </MapWithSheet>
  );
}

function RunMap({ stops }: { stops: RunStop[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <TownMap
      label={t('job.map.run')}
      me={useMyPosition().position}
      pins={stops.flatMap(({ place }, index) =>
        place ? { kind: 'stop', point: place, text: String(index + 1) } : [],
      )}
      line={stops
        .flatMap(({ place, lesson }) => [place, lesson?.dropOff])
        .filter((place) => !!place)}
    />
  );
}
