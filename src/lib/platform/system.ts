import * as Application from 'expo-application';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { Platform, Share } from 'react-native';

import { LinkhuskDevice } from '../../../modules/linkhusk-device';
import type { SystemService } from '../services';

export function createSystemService(): SystemService {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: Application.nativeApplicationVersion ?? '',
    createUuid: randomUUID,
    async shareText(text) {
      await Share.share({ message: text });
    },
    openAppSettings: Linking.openSettings,
    async setStartAtBoot(isEnabled) {
      if (Platform.OS === 'android') await LinkhuskDevice.setStartAtBoot(isEnabled);
    },
    playCopyHaptic() {
      void Haptics.selectionAsync();
    },
    hideSplashScreen: SplashScreen.hide,
  };
}
