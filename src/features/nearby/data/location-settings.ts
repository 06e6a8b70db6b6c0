import { Linking, Platform } from 'react-native';

import type { LocationSettings } from '../domain/position';
import { subscribeToActivation } from './subscribe-to-activation';

export const locationSettings: LocationSettings = {
  // iOS has no public link to its Location Services page.
  openSettings: (failure) =>
    failure === 'servicesDisabled' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
  subscribeToChanges: subscribeToActivation,
};
