import { BackgroundTaskResult } from 'expo-background-task';
import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { LOCATION_TASK } from './location/locator';
import { receiveUpdates } from './location/pinger';
import { fixOf } from './location/shared';
import { checkForNews } from './notifications/backgroundCheck';
import { INBOX_TASK } from './notifications/tray';

// The system can start these with no screen and no store, so the entry file defines them.

defineTask<{ locations?: LocationObject[] } | undefined>(LOCATION_TASK, ({ data }) =>
  receiveUpdates(data?.locations?.map(fixOf) ?? []),
);

defineTask(INBOX_TASK, () =>
  checkForNews().then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed,
  ),
);
