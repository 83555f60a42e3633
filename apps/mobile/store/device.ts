import { locator } from '@/device/location/locator';
import type { DeviceFix } from '@/device/location/shared';
import { tray } from '@/device/notifications/tray';
import type { NotificationAccess } from '@/device/notifications/types';
import { failureOf, type Failure } from '@/utils/failure';
import { api } from './api';

const resultOf = <Data>(asking: Promise<Data>): Promise<{ data: Data } | { error: Failure }> =>
  asking.then(
    (data) => ({ data }),
    (error: unknown) => ({ error: failureOf(error) }),
  );

/** Questions for the device, kept as queries so that screens share them and refresh them on return. */
export const { useCurrentFixQuery, useLazyCurrentFixQuery, useNotificationAccessQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      currentFix: build.query<DeviceFix, void>({ queryFn: () => resultOf(locator.currentFix()) }),
      notificationAccess: build.query<NotificationAccess, void>({
        queryFn: () => resultOf(tray.access()),
      }),
    }),
  });
