import type { Trip } from '@dlt/domain/contract/trips';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, type ReactNode } from 'react';
import {
  expectArrival,
  expectNoArrival,
  isOnItsWay,
  setReminders,
} from '@/device/notifications/reminders';
import { tray } from '@/device/notifications/tray';
import { useMe, useRegion } from '@/hooks/useAccount';
import { useInForeground } from '@/hooks/useInForeground';
import { useNotificationAccess } from '@/hooks/useNotificationAccess';
import { useRemembered } from '@/hooks/useRemembered';
import { useUpcomingTrips } from '@/hooks/useUpcomingTrips';
import { useGetPreferencesQuery } from '@/store/account';
import { useGetProviderLocationQuery } from '@/store/trips';

/** Whether we may notify. It asks once, when there is first something to be told about. */
function usePermission(worthAsking: boolean): boolean {
  const { access, ask } = useNotificationAccess();
  const [asked, setAsked] = useRemembered<boolean>('askedToNotify');

  useEffect(() => {
    if (!worthAsking || asked || access !== 'unasked' || !tray.mayAskUnprompted) return;
    setAsked(true);
    ask();
  }, [worthAsking, asked, setAsked, access, ask]);

  return access === 'granted';
}

function useArrivalAlert(trip: Trip | undefined): void {
  const inForeground = useInForeground();
  const { etaMin } = useGetProviderLocationQuery(
    trip ? { params: { id: trip.id }, query: {} } : skipToken,
    {
      selectFromResult: ({ currentData }) => ({ etaMin: currentData?.etaMin }),
    },
  );

  useEffect(() => {
    void (trip && etaMin && !inForeground ? expectArrival(trip, etaMin) : expectNoArrival());
  }, [trip, etaMin, inForeground]);
}

/** Keeps the notifications that the phone raises by itself in step with what the app knows. */
export function ScheduledAlerts(): ReactNode {
  const region = useRegion();
  const { providerKind } = useMe();
  const { data: preferences } = useGetPreferencesQuery();
  const upcoming = useUpcomingTrips('customer').currentData;
  const allowed = usePermission(Boolean(providerKind ?? upcoming?.length));

  useEffect(() => {
    if (allowed && upcoming && preferences) void setReminders(upcoming, preferences, region);
  }, [allowed, upcoming, preferences, region]);

  const wantsTripNews = allowed && !preferences?.mutedTopics.includes('trips');
  useArrivalAlert(wantsTripNews ? upcoming?.find(isOnItsWay) : undefined);

  return null;
}
