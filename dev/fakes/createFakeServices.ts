import type {
  AllDayEvent,
  CalendarResult,
  CalendarService,
  LocationResult,
  LocationService,
  Services,
} from '@/services/types';

import { FakeDatePicker } from './FakeDatePicker';
import { FakeMapView } from './FakeMapView';
import { FakeNotificationService } from './FakeNotificationService';
import { FakePushService } from './FakePushService';

const MILAN = { lat: 45.4642, lng: 9.19 };

class FakeLocationService implements LocationService {
  result: LocationResult = { position: MILAN };

  async getApproximatePosition(): Promise<LocationResult> {
    return this.result;
  }
}

class FakeCalendarService implements CalendarService {
  result: CalendarResult = 'added';
  events: AllDayEvent[] = [];

  async addAllDayEvent(event: AllDayEvent): Promise<CalendarResult> {
    if (this.result === 'added') this.events.push(event);
    return this.result;
  }
}

interface FakeServices extends Pick<Services, 'DatePicker' | 'MapView'> {
  notifications: FakeNotificationService;
  push: FakePushService;
  location: FakeLocationService;
  calendar: FakeCalendarService;
}

/** Creates the fakes that the browser preview and the tests share. */
export function createFakeServices(): FakeServices {
  return {
    notifications: new FakeNotificationService(),
    push: new FakePushService(),
    location: new FakeLocationService(),
    calendar: new FakeCalendarService(),
    DatePicker: FakeDatePicker,
    MapView: FakeMapView,
  };
}
