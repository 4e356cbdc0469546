import { useMemo, useState, type ReactNode } from 'react';

import { ChipRow } from '@/components/ChipRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TabScreen } from '@/components/TabScreen';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { CatalogueBanner } from '@/features/catalogue/components/CatalogueBanner';
import { CatalogueList } from '@/features/catalogue/components/CatalogueList';
import { CataloguePlaceholder } from '@/features/catalogue/components/CataloguePlaceholder';
import { CountryChips } from '@/features/catalogue/components/CountryChips';
import { getAllCentres } from '@/features/catalogue/utils/selectors';
import { CentreCard } from '@/features/centres/components/CentreCard';
import { NearMeBanner } from '@/features/centres/components/NearMeBanner';
import { NearMeChip } from '@/features/centres/components/NearMeChip';
import { useSortedCentres } from '@/features/centres/hooks/useSortedCentres';
import { usePosition } from '@/features/centres/nearMeStore';
import { CentreMap } from '@/features/map/components/CentreMap';
import { useLocalization } from '@/i18n';
import { layout } from '@/theme';
import { rankByFrequency } from '@/utils/collections';

export function CentresScreen(): ReactNode {
  const { t } = useLocalization();
  const allCentres = useSortedCentres(getAllCentres(useCatalogue()));
  const isNearMeOn = usePosition() !== null;
  const [view, setView] = useState<'list' | 'map'>('list');
  const [chosenCode, setChosenCode] = useState<string | null>(null);

  const centreCodes = allCentres.map((centre) => centre.countryCode);
  const countryCodes = isNearMeOn ? [...new Set(centreCodes)] : rankByFrequency(centreCodes);
  // A refresh can remove the chosen country's last centre.
  const countryCode = countryCodes.find((code) => code === chosenCode) ?? null;
  const centres = useMemo(
    () => allCentres.filter((centre) => countryCode === null || centre.countryCode === countryCode),
    [allCentres, countryCode],
  );

  return (
    <TabScreen
      title={t('tabs.centres')}
      action={
        <SegmentedControl
          options={[
            { value: 'list', label: t('centres.list'), icon: 'list' },
            { value: 'map', label: t('centres.map'), icon: 'map-outline' },
          ]}
          selectedValue={view}
          onChange={setView}
        />
      }
    >
      {allCentres.length === 0 ? (
        <CataloguePlaceholder shape="imageCard" />
      ) : (
        <>
          <ChipRow>
            <NearMeChip />
            <CountryChips
              countryCodes={countryCodes}
              selectedCode={countryCode}
              onChange={setChosenCode}
            />
          </ChipRow>
          <NearMeBanner />
          <CatalogueBanner style={layout.subheader} />
          {view === 'map' ? (
            <CentreMap centres={centres} onShowList={() => setView('list')} />
          ) : (
            <CatalogueList
              key={`${countryCode}:${isNearMeOn}`}
              items={centres}
              renderItem={(centre) => <CentreCard centre={centre} />}
            />
          )}
        </>
      )}
    </TabScreen>
  );
}
