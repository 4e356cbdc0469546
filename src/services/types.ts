import type { ComponentType, ReactElement, Ref } from 'react';

import type { ApiClient } from '@/api/client';
import type { Language } from '@/i18n/languages';

import type { PushPayload, ReminderPayload } from './notificationPayloads';

export type Unsubscribe = () => void;

/** "requestable": the OS can still show its prompt. "denied": only system settings can grant it. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export type NotificationChannel = 'reminders' | 'newOffers';

export interface LocalNotification {
  id: string;
  fireAt: string;
  title: string;
  body: string;
  payload: ReminderPayload;
}

export interface NotificationService {
  createChannels: (names: Record<NotificationChannel, string>) => Promise<void>;
  /** On Android the user can block one channel while the permission stays granted. */
  getBlockedChannels: () => Promise<NotificationChannel[]>;
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  getPendingIds: () => Promise<string[]>;
  /** Replaces a pending notification that has the same id. */
  schedule: (notification: LocalNotification) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Also reports the tap that launched the app. */
  onOpen: (handler: (payload: ReminderPayload) => void) => Unsubscribe;
}

export interface PushService {
  /** Resolves to the device token. `unsubscribe` works after this call even if it rejects. */
  register: (installId: string) => Promise<string>;
  subscribe: (brandId: string, language: Language) => Promise<void>;
  unsubscribe: (brandId: string) => Promise<void>;
  /** Also reports the tap that launched the app. */
  onOpen: (handler: (payload: PushPayload) => void) => Unsubscribe;
  onTokenChange: (handler: (token: string) => void) => Unsubscribe;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export type LocationFailure = 'denied' | 'blocked' | 'servicesOff' | 'unavailable';
export type LocationResult = { position: Coordinates } | { failure: LocationFailure };

export interface LocationService {
  getApproximatePosition: () => Promise<LocationResult>;
}

export interface AllDayEvent {
  title: string;
  date: string;
  location: string;
  notes: string;
}

export type CalendarResult = 'added' | 'denied' | 'noCalendar';

export interface CalendarService {
  addAllDayEvent: (event: AllDayEvent) => Promise<CalendarResult>;
}

export interface SharingService {
  shareLink: (link: { text: string; url: string }) => Promise<void>;
}

export type ThemePreference = 'system' | 'light' | 'dark';

export interface SystemService {
  /** The direction of the running layout. `setRtl` takes effect at the next start. */
  isRtl: boolean;
  setRtl: (isRtl: boolean) => void;
  /** Applies the theme to native views such as the keyboard and the date picker. */
  setNativeTheme: (theme: ThemePreference) => void;
  restart: () => Promise<void>;
  openSettings: () => Promise<void>;
}

export interface DatePickerProps {
  initialDate: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (date: string) => void;
  onCancel: () => void;
}

export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface MapMarker {
  /** Changes whenever `content` does, because Android rasterizes a marker once. */
  key: string;
  position: Coordinates;
  label: string;
  content: ReactElement;
  onPress: () => void;
}

export interface MapViewHandle {
  animateToRegion: (region: MapRegion) => void;
}

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  initialRegion: MapRegion;
  markers: MapMarker[];
  onRegionChangeComplete: (region: MapRegion) => void;
  onBackgroundPress: () => void;
}

export interface Services {
  api: ApiClient;
  notifications: NotificationService;
  push: PushService;
  location: LocationService;
  calendar: CalendarService;
  sharing: SharingService;
  system: SystemService;
  DatePicker: ComponentType<DatePickerProps>;
  /** Null if this build cannot show a map. */
  MapView: ComponentType<MapViewProps> | null;
}
