import { DISPATCH_RADIUS_KM } from '@dlt/domain/dispatch';
import { SECOND } from '@dlt/domain/time';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Column } from '@/components/Layout';
import { LocationHelp } from '@/components/LocationHelp';
import { MapWithSheet } from '@/components/MapWithSheet';
import { NotificationHelp } from '@/components/NotificationHelp';
import { Shimmer } from '@/components/Shimmer';
import { StandingNotice } from '@/components/StandingNotice';
import { Heading, Text } from '@/components/Text';
import { TownMap } from '@/components/TownMap';
import { pingProblem } from '@/device/location/pinger';
import { useMyPosition } from '@/hooks/useMyPosition';
import { useObservable } from '@/hooks/useObservable';
import { useOffline } from '@/hooks/useOffline';
import { usePresence } from '@/hooks/usePresence';
import { useListOffersQuery } from '@/store/offers';
import { Takings } from './Takings';

/** Long enough for the first ping after going online to arrive, and for a poll to say so. */
const FIRST_PING_GRACE = 8 * SECOND;

/** A driver's Dashboard while they have no job. */
export function BetweenRides(): ReactNode {
  const { t } = useTranslation();
  const { online, changing, setOnline, explanation } = usePresence();

  return (
    <MapWithSheet
      map={<WhereIAm />}
      footer={
        online === false && (
          <Button
            online
            label={t('job.presence.goOnline')}
            busy={changing}
            onPress={() => setOnline(true)}
          />
        )
      }
    >
      <StandingNotice />
      {online === undefined && <Shimmer rows={1} rowHeight={48} />}
      {online === false && (
        <State title={t('job.presence.youAreOffline')} help={t('job.presence.offlineHelp')} />
      )}
      {online && <Reception />}
      <Takings />
      {online && <NotificationHelp />}
      {explanation}
    </MapWithSheet>
  );
}

function WhereIAm(): ReactNode {
  const { t } = useTranslation();
  return <TownMap label={t('job.map.me')} car={useMyPosition().position} />;
}

function Reception(): ReactNode {
  const receiving = useListOffersQuery({ query: {} }).currentData?.receiving;
  const offline = useOffline();
  return (
    <>
      {receiving && !offline ? <Waiting /> : <NotReceiving />}
      <LocationHelp purpose="work" />
    </>
  );
}

function Waiting(): ReactNode {
  const { t } = useTranslation();
  return (
    <State
      title={t('job.presence.waiting')}
      help={t('job.presence.waitingHelp', { km: DISPATCH_RADIUS_KM })}
    />
  );
}

function NotReceiving(): ReactNode {
  const { t } = useTranslation();
  const problem = useObservable(pingProblem);
  const [graceOver, setGraceOver] = useState(false);
  useEffect(() => {
    const grace = setTimeout(() => setGraceOver(true), FIRST_PING_GRACE);
    return () => clearTimeout(grace);
  }, []);

  if (!problem && !graceOver) return <Waiting />;
  return (
    <Callout
      signal="warning"
      title={t('job.presence.notReceiving')}
      message={t(`job.presence.why.${problem ?? 'silent'}`)}
    />
  );
}

function State({ title, help }: { title: string; help: string }): ReactNode {
  return (
    <Column gap={2}>
      <Heading size="title">{title}</Heading>
      <Text size="small" tone="muted">
        {help}
      </Text>
    </Column>
  );
}
