import type { Trip } from '@dlt/domain/contract/trips';
import { SEARCH_LASTS } from '@dlt/domain/dispatch';
import { lessonEnd } from '@dlt/domain/jobTimes';
import { UNDER_WAY } from '@dlt/domain/statuses';
import { between, MINUTE, plus, SECOND } from '@dlt/domain/time';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LastSeen } from '@/components/LastSeen';
import { Column, Row } from '@/components/Layout';
import { StatusBadge } from '@/components/StatusBadge';
import { Heading, Text } from '@/components/Text';
import { scalable } from '@/components/Text/scalable';
import { accentGradient, colours, radii } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { useNow } from '@/hooks/useNow';
import { startOf } from '@/utils/trips';
import { stageOf } from './stage';
import { useLive } from './useLive';

interface Outlook {
  detail: string;
  minutes?: { count: number; until: 'arrival' | 'end' };
}

function useOutlook(trip: Trip): Outlook {
  const { t } = useTranslation();
  const { time, dayAndTime } = useFormats();
  const now = useNow(SECOND);
  const etaMin = useLive(trip.id, 'etaMin');
  const { status } = trip;

  const stage = stageOf(trip);
  if (stage === 'searching' || stage === 'searchingAgain' || stage === 'arrived')
    return { detail: t(`tracking.detail.${stage}`) };
  if (!UNDER_WAY.includes(status))
    return { detail: t('tracking.detail.notSetOff', { when: dayAndTime(startOf(trip)) }) };

  if (trip.status === 'in_progress') {
    const end = lessonEnd({ ...trip, start: trip.startedAt ?? trip.start });
    return {
      detail: t('tracking.detail.endsAt', { time: time(end) }),
      minutes: { count: Math.max(0, Math.round(between(now, end) / MINUTE)), until: 'end' },
    };
  }

  if (!etaMin) return { detail: t('tracking.detail.noPosition') };
  const arrival = { time: time(plus(now, etaMin * MINUTE)) };
  return {
    detail: t(
      status === 'on_trip' ? 'tracking.detail.dropOffAt' : 'tracking.detail.pickupAt',
      arrival,
    ),
    minutes: { count: etaMin, until: 'arrival' },
  };
}

/** What is happening, and how long it will take. */
export function Progress({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { detail, minutes } = useOutlook(trip);
  const { id, status, expiresAt } = trip;

  return (
    <Column gap={8}>
      <Row wrap align="flex-start">
        <Column gap={6} style={styles.words}>
          <Heading size="title" aria-live="polite">
            {t(`tracking.headline.${stageOf(trip)}`)}
          </Heading>
          <Row wrap gap={6}>
            <StatusBadge kind={trip.kind} status={status} />
            <Text size="small" tone="muted">
              {detail}
            </Text>
          </Row>
        </Column>
        {minutes && (
          <View
            accessible
            role="timer"
            aria-label={t(`tracking.minutesTo.${minutes.until}`, { count: minutes.count })}
            style={styles.minutes}
          >
            <Text size="title" weight="bold" tone="inverse">
              {minutes.count}
            </Text>
            <Text size="caption" tone="inverse">
              {t(`tracking.unit.${minutes.until}`)}
            </Text>
          </View>
        )}
      </Row>
      <Freshness tripId={id} />
      {status === 'searching' && expiresAt && <SearchBar endsAt={expiresAt} />}
    </Column>
  );
}

function Freshness({ tripId }: { tripId: string }): ReactNode {
  const position = useLive(tripId, 'position');
  return position && <LastSeen position={position} />;
}

function SearchBar({ endsAt }: { endsAt: string }): ReactNode {
  const { t } = useTranslation();
  const left = between(useNow(SECOND / 2), new Date(endsAt));
  const percent = Math.min(100, Math.max(4, 100 * (1 - left / SEARCH_LASTS)));
  return (
    <View
      role="progressbar"
      aria-label={t('tracking.searchProgress')}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <LinearGradient {...accentGradient} style={[styles.track, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, flexBasis: scalable(160) },
  minutes: {
    minWidth: 56,
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingVertical: 7,
    borderRadius: radii.card,
    backgroundColor: colours.ink,
  },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colours.divider },
});
