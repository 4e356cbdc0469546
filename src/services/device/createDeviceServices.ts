import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createApiClient } from '@/api/client';
import { getApiUrl } from '@/api/getApiUrl';

import type { Services } from '../types';
import { calendarService } from './calendarService';
import { DeviceDatePicker } from './DeviceDatePicker';
import { DeviceMapView } from './DeviceMapView';
import { locationService } from './locationService';
import { createNotificationService } from './notificationService';
import { createPushService } from './pushService';
import { sharingService } from './sharingService';
import { systemService } from './systemService';

export function createDeviceServices(): Services {
  const api = createApiClient(getApiUrl(Constants.expoConfig?.hostUri));
  // On Android, mounting the map without a Google Maps key crashes the process.
  const canShowMap =
    Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true;

  return {
    api,
    notifications: createNotificationService(),
    push: createPushService(api),
    location: locationService,
    calendar: calendarService,
    sharing: sharingService,
    system: systemService,
    DatePicker: DeviceDatePicker,
    MapView: canShowMap ? DeviceMapView : null,
  };
}
