import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { findTrip } from '@/features/trips/tripStore';
import type { StackParamList } from '@/screens/params';
import type { PushPayload, ReminderPayload } from '@/services/notificationPayloads';
import { useServices } from '@/services/ServicesContext';

type Navigator = NavigationContainerRef<StackParamList>;

function openPayload(navigator: Navigator, payload: ReminderPayload | PushPayload): void {
  if (payload.type === 'new_offers') {
    navigator.dispatch(StackActions.push('Brand', { brandId: payload.brandId }));
  } else if (payload.type === 'offer') {
    navigator.dispatch(StackActions.push('OfferDetail', { offerId: payload.offerId }));
  } else if (findTrip(payload.tripId)) {
    // Returns to the trip's editor if it is open, because two editors would overwrite each other.
    navigator.navigate('Trip', { tripId: payload.tripId }, { pop: true });
  } else {
    navigator.navigate(
      'Tabs',
      { screen: 'Favorites', params: { segment: 'trips' } },
      { pop: true },
    );
  }
}

/** Opens the screen of a tapped notification, including the one that launched the app. */
export function useNotificationRouting(navigator: Navigator, isReady: boolean): void {
  const { notifications, push } = useServices();

  useEffect(() => {
    if (!isReady) return;
    const unsubscribeReminders = notifications.onOpen((payload) => openPayload(navigator, payload));
    const unsubscribePushes = push.onOpen((payload) => openPayload(navigator, payload));
    return () => {
      unsubscribeReminders();
      unsubscribePushes();
    };
  }, [navigator, isReady, notifications, push]);
}
