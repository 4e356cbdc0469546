import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Flag } from '@/components/Flag';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { BrandRow } from '@/features/brands/components/BrandRow';
import { useFeedText } from '@/features/catalogue/hooks/useFeedText';
import { getId } from '@/features/catalogue/utils/recordKeys';
import { CentreRow } from '@/features/centres/components/CentreRow';
import { OfferRow } from '@/features/offers/components/OfferRow';
import { useLocalization } from '@/i18n';
import { useOpenScreen } from '@/utils/useOpenScreen';

import type { ResultGroup, SearchResult } from '../utils/searchCatalogue';
import type { Region } from '../utils/searchIndex';

function RegionRow({ region, isCountry }: { region: Region; isCountry: boolean }): ReactNode {
  const { t } = useLocalization();
  const { translateCountry, translateText } = useFeedText();
  const openScreen = useOpenScreen();
  const title = isCountry ? translateCountry(region.id) : translateText(region.id);

  return (
    <ListRow
      leading={
        isCountry ? (
          <Flag countryCode={region.id} width={39} />
        ) : (
          <IconTile icon="location-outline" />
        )
      }
      title={title}
      subtitle={t('centres.count', { count: region.centres.length })}
      onPress={() => openScreen('CentreList', { title, centreIds: region.centres.map(getId) })}
    />
  );
}

export function ResultRow({
  group,
  result,
}: {
  group: ResultGroup;
  result: SearchResult;
}): ReactNode {
  if ('discountText' in result) return <OfferRow offer={result} />;
  if ('city' in result) return <CentreRow centre={result} />;

  return (
    <Card>
      {'centres' in result ? (
        <RegionRow region={result} isCountry={group === 'countries'} />
      ) : (
        <BrandRow brand={result} />
      )}
    </Card>
  );
}
