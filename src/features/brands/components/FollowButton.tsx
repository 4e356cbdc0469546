import type { ReactNode } from 'react';

import type { Brand } from '@/api/types';
import { Button } from '@/components/Button';
import { useLocalization } from '@/i18n';
import { playToggleHaptic, showToast } from '@/utils/feedback';

import { followBrand, unfollowBrand, upsertFollowedBrand, useBrandStore } from '../brandStore';

export function FollowButton({ brand }: { brand: Brand }): ReactNode {
  const { t } = useLocalization();
  const followedBrand = useBrandStore((state) =>
    state.followedBrands.find((item) => item.brandId === brand.id),
  );
  const { name } = brand;

  function handlePress(): void {
    playToggleHaptic();
    if (!followedBrand) return followBrand(brand);

    unfollowBrand(brand.id);
    showToast(t('brands.unfollowed', { name }), {
      label: t('common.undo'),
      onPress: () => upsertFollowedBrand(followedBrand),
    });
  }

  return (
    <Button
      shape="pill"
      variant={followedBrand ? 'tonal' : 'outline'}
      label={t(followedBrand ? 'brands.following' : 'brands.follow')}
      aria-label={t(followedBrand ? 'brands.followingLabel' : 'brands.followLabel', { name })}
      aria-selected={followedBrand !== undefined}
      onPress={handlePress}
    />
  );
}
