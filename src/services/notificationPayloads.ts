import { isRecord } from '@/utils/json';

export type ReminderPayload = { type: 'trip'; tripId: string } | { type: 'offer'; offerId: string };

export type PushPayload = { type: 'new_offers'; brandId: string };

function isId(value: unknown): value is string {
  return typeof value === 'string' && value !== '';
}

export function parseReminderPayload(data: unknown): ReminderPayload | null {
  if (!isRecord(data)) return null;
  if (data.type === 'trip' && isId(data.tripId)) return { type: 'trip', tripId: data.tripId };
  if (data.type === 'offer' && isId(data.offerId)) return { type: 'offer', offerId: data.offerId };
  return null;
}

export function parsePushPayload(data: unknown): PushPayload | null {
  if (!isRecord(data) || data.type !== 'new_offers' || !isId(data.brandId)) return null;
  return { type: 'new_offers', brandId: data.brandId };
}
