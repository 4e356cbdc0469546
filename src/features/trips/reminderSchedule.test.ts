import { device, resetStores } from '@test/device';
import { buildTrip, NOW } from '@test/factories';
import * as fc from 'fast-check';

import { EMPTY_CATALOGUE } from '@/features/catalogue/types';
import { createReconciler } from '@/features/reminders/utils/createReconciler';
import { getLocalization } from '@/i18n';
import { readClock } from '@/utils/clockStore';

import { FakeNotificationService } from '../../../dev/fakes/FakeNotificationService';
import { buildTripReminder } from './utils/tripReminders';

const HOUR_MS = 3_600_000;
const JANUARY_UTC_OFFSET_HOURS = { 'America/New_York': -5, 'Europe/Rome': 1, 'Asia/Dubai': 4 };

const tripId = fc.constantFrom('a', 'b', 'c');
const step = fc.oneof(
  fc.record({ savedId: tripId, dayOfMonth: fc.integer({ min: 9, max: 13 }) }),
  fc.record({ deletedId: tripId }),
  fc.record({ timeZone: fc.constantFrom(...Object.keys(JANUARY_UTC_OFFSET_HOURS)) }),
  fc.record({ elapsedHours: fc.integer({ min: 1, max: 12 }) }),
  fc.constant({ isRestart: true }),
);

/** An independent model: a reminder that has not fired follows 09:00 while that is in the future. */
function updateExpectedTime(trip) {
  const offsetHours = JANUARY_UTC_OFFSET_HOURS[device.timeZone];
  const localNineMs = Date.UTC(2027, 0, trip.dayOfMonth - 1, 9 - offsetHours);
  const hasFired = trip.fireAtMs <= Date.now();
  if (!hasFired && localNineMs > Date.now()) trip.fireAtMs = localNineMs;
}

function buildReminders(trips) {
  const context = {
    ...readClock(),
    catalogue: EMPTY_CATALOGUE,
    localization: getLocalization('en'),
  };
  return trips.flatMap(({ id, dayOfMonth }) => {
    const date = `2027-01-${String(dayOfMonth).padStart(2, '0')}`;
    return buildTripReminder(buildTrip({ id, date }), context) ?? [];
  });
}

async function checkSteps(steps) {
  resetStores();
  jest.setSystemTime(new Date(NOW));
  device.timeZone = 'Europe/Rome';
  const notifications = new FakeNotificationService();
  const tripsById = new Map();
  let reconcileSchedule = createReconciler(notifications);

  for (const { savedId, dayOfMonth, deletedId, timeZone, elapsedHours = 0, isRestart } of steps) {
    if (savedId && tripsById.get(savedId)?.dayOfMonth !== dayOfMonth) {
      tripsById.set(savedId, { id: savedId, dayOfMonth });
    }
    tripsById.delete(deletedId);
    device.timeZone = timeZone ?? device.timeZone;
    if (isRestart) reconcileSchedule = createReconciler(notifications);
    jest.setSystemTime(Date.now() + elapsedHours * HOUR_MS);
    notifications.deliverDueNotifications();
    const trips = [...tripsById.values()];
    trips.forEach(updateExpectedTime);

    await reconcileSchedule(buildReminders(trips));

    const futureTrips = trips.filter((trip) => trip.fireAtMs > Date.now());
    expect(
      new Map(notifications.pending.map(({ id, fireAt }) => [id, Date.parse(fireAt)])),
    ).toEqual(new Map(futureTrips.map(({ id, fireAtMs }) => [`trip:${id}`, fireAtMs])));
  }
}

it('holds the expected schedule after any edits, deletions, zone changes and restarts', () =>
  fc.assert(fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 60 }), checkSteps), {
    seed: 20270108,
    numRuns: 200,
  }));
