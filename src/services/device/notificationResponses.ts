import * as Notifications from 'expo-notifications';

import type { Unsubscribe } from '../types';

/** Calls `handler` once for each tapped notification whose data `parsePayload` accepts. */
export function subscribeToResponses<Payload>(
  parsePayload: (data: unknown) => Payload | null,
  handler: (payload: Payload) => void,
): Unsubscribe {
  let lastResponseKey: string | undefined;

  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    const payload = parsePayload(notification.request.content.data);
    const responseKey = `${notification.request.identifier}@${notification.date}`;
    if (!payload || responseKey === lastResponseKey) return;

    lastResponseKey = responseKey;
    Notifications.clearLastNotificationResponse();
    handler(payload);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  // The listener misses the tap that launched the app.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  return () => subscription.remove();
}
