import { Alert, Linking } from 'react-native';
import type { ExternalLinks } from '../services/external-links';

export const nativeExternalLinks: ExternalLinks = {
  openAppSettings() {
    Linking.openSettings().catch(() => {
      Alert.alert('Settings did not open', 'Open the Settings app and choose Golden Hour.');
    });
  },
  openUrl(url) {
    Linking.openURL(url).catch(() => Alert.alert('No app can open this link', url));
  },
};
