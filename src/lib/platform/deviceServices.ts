import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch } from 'expo/fetch';

import type { Services } from '../services';
import { createClipboardService } from './clipboard';
import { createFileService } from './files';
import { createIntentService } from './intents';
import { createLifecycleService } from './lifecycle';
import { createNotificationService } from './notifications';
import { createRedirectResolver } from './redirectResolver';
import { createSystemService } from './system';

/** Call once per process: the services keep their native listeners for its lifetime. */
export function createDeviceServices(): Services {
  return {
    clipboard: createClipboardService(),
    storage: AsyncStorage,
    lifecycle: createLifecycleService(),
    notifications: createNotificationService(),
    // React Native's own fetch ignores `redirect: 'manual'`.
    redirectResolver: createRedirectResolver(fetch),
    intents: createIntentService(),
    files: createFileService(),
    system: createSystemService(),
  };
}
