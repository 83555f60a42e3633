import type { Lesson } from '@dlt/domain/contract/trips';
import { MINUTE } from '@dlt/domain/time';
import { useNavigation } from '@react-navigation/native';
import { blurred, isBehind } from '@dlt/domain/travel';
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
import { useNow } from '@/hooks/useNow';
import { useToday } from '@/hooks/useToday';
import { useGetRunQuery } from '@/store/run';
import { OtherLessons } from './OtherLessons';
import { RunStopCard, type NumberedStop } from './RunStopCard';

/** An instructor's Dashboard while they have no lesson under way. */
export function TodaysRun({ upcoming }: { upcoming: Lesson[] }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { navigate } = useNavigation();
  const date = useToday();
  const now = useNow(MINUTE);
  const { position } = useMyPosition();
  const query = useGetRunQuery({ query: { date, ...(position && blurred(position)) } });
  // The list stays in view while a new position retimes its next drive.
  const run = { ...query, currentData: query.data };
  const openDiary = (): void => navigate('Tabs', { screen: 'Diary' });
  const deadlines = upcoming.flatMap(({ expiresAt }) => expiresAt ?? []).sort();

  const stops = (query.data?.items ?? []).map((stop, index) => ({ stop, number: index + 1 }));
  const ahead = stops.filter(({ stop }) => !isBehind(stop, now));
  const done = stops.filter(
    ({ stop }) => isBehind(stop, now) && stop.lesson?.status !== 'confirmed',
  );
  const cardOf = (each: NumberedStop): ReactNode => <RunStopCard key={each.stop.id} {...each} />;

  return (
    <MapWithSheet map={<RunMap stops={ahead} />}>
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
        {() =>
          ahead.length > 0 ? (
            ahead.map(cardOf)
          ) : (
            <>
              <Text tone="muted">{t(stops.length > 0 ? 'job.run.finished' : 'job.run.empty')}</Text>
              <Button variant="outlined" label={t('job.run.openDiary')} onPress={openDiary} />
            </>
          )
        }
      </Loaded>
      <OtherLessons lessons={upcoming} now={now} />
      {done.length > 0 && <Heading>{t('job.run.earlier')}</Heading>}
      {done.map(cardOf)}
    </MapWithSheet>
  );
}

function RunMap({ stops }: { stops: NumberedStop[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <TownMap
      label={t('job.map.run')}
      me={useMyPosition().position}
      pins={stops.flatMap(({ stop: { place }, number }) =>
        place ? { kind: 'stop', point: place, text: String(number) } : [],
      )}
      line={stops
        .flatMap(({ stop }) => [stop.place, stop.lesson?.dropOff])
        .filter((place) => !!place)}
    />
  );
}
