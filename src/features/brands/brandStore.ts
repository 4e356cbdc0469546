import type { Brand } from '@/api/types';
import { createPersistedStore } from '@/storage/createPersistedStore';
import { upsertBy } from '@/utils/collections';

export interface FollowedBrand {
  brandId: string;
  brandName: string;
  followedAt: string;
  notify: boolean;
}

interface BrandVisit {
  brandId: string;
  lastSeenAt: string;
}

interface BrandState {
  followedBrands: FollowedBrand[];
  /** One entry for each brand whose offers were opened, followed or not. */
  visits: BrandVisit[];
}

export const useBrandStore = createPersistedStore<BrandState>('user:brands', {
  followedBrands: [],
  visits: [],
});

export function useFollowedBrands(): FollowedBrand[] {
  return useBrandStore((state) => state.followedBrands);
}

export function upsertFollowedBrand(followedBrand: FollowedBrand): void {
  useBrandStore.setState(({ followedBrands }) => ({
    followedBrands: upsertBy(followedBrands, followedBrand, 'brandId'),
  }));
}

export function followBrand(brand: Brand): void {
  const followedAt = new Date().toISOString();
  upsertFollowedBrand({ brandId: brand.id, brandName: brand.name, followedAt, notify: false });
}

export function unfollowBrand(brandId: string): void {
  useBrandStore.setState(({ followedBrands }) => ({
    followedBrands: followedBrands.filter((item) => item.brandId !== brandId),
  }));
}

export function getLastSeenAt(visits: BrandVisit[], brandId: string): string | undefined {
  return visits.find((visit) => visit.brandId === brandId)?.lastSeenAt;
}

export function setLastSeenAt(brandId: string, lastSeenAt: string): void {
  useBrandStore.setState(({ visits }) => ({
    visits: upsertBy(visits, { brandId, lastSeenAt }, 'brandId'),
  }));
}

/** A visit recorded while the device clock ran ahead would hide new offers until that time. */
export function discardVisitsAfter(instant: string): void {
  const { visits } = useBrandStore.getState();
  const validVisits = visits.filter((visit) => visit.lastSeenAt <= instant);
  if (validVisits.length < visits.length) useBrandStore.setState({ visits: validVisits });
}
