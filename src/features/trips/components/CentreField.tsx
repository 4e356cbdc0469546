import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Centre } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Flag } from '@/components/Flag';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { PickerModal } from '@/components/PickerModal';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { CataloguePlaceholder } from '@/features/catalogue/components/CataloguePlaceholder';
import { useFeedText } from '@/features/catalogue/hooks/useFeedText';
import { getId } from '@/features/catalogue/utils/recordKeys';
import { getAllCentres, getCentreLocationNames } from '@/features/catalogue/utils/selectors';
import { useFavouriteCentres } from '@/features/centres/favouriteCentreStore';
import { useSortedCentres } from '@/features/centres/hooks/useSortedCentres';
import { useLocalization } from '@/i18n';
import { layout } from '@/theme';
import { moveToFront } from '@/utils/collections';

import type { TripValues } from '../tripStore';
import { getTripCentreName, getUnavailableBrands } from '../utils/tripContent';

interface Props {
  values: TripValues;
  error?: string;
  onChange: (values: TripValues) => void;
}

function CentrePicker({ values, onChange, onClose }: Props & { onClose: () => void }): ReactNode {
  const { t, joinLabels } = useLocalization();
  const { translateText, translateCountry } = useFeedText();
  const catalogue = useCatalogue();
  const favouriteCentres = useFavouriteCentres();
  const centres = useSortedCentres(getAllCentres(catalogue));
  const [unconfirmedCentre, setUnconfirmedCentre] = useState<Centre | null>(null);

  const getDroppedBrands = (centre: Centre): TripValues['brands'] =>
    getUnavailableBrands(catalogue, centre.id, values.brands);

  function changeCentre(centre: Centre): void {
    const droppedBrands = getDroppedBrands(centre);
    const brands = values.brands.filter((brand) => !droppedBrands.includes(brand));
    onChange({ ...values, centreId: centre.id, centreName: centre.name, brands });
    onClose();
  }

  function handleSelect(centre: Centre): void {
    if (centre.id === values.centreId) onClose();
    else if (getDroppedBrands(centre).length > 0) setUnconfirmedCentre(centre);
    else changeCentre(centre);
  }

  return (
    <PickerModal
      title={t('trips.chooseCentre')}
      searchPlaceholder={t('trips.centreSearch')}
      items={moveToFront(centres, (centre) => favouriteCentres.includes(centre))}
      getKey={getId}
      getSearchTexts={(centre) => [centre.name, ...getCentreLocationNames(catalogue, centre)]}
      renderRow={(centre) => (
        <ChoiceRow
          role="radio"
          leading={<Flag countryCode={centre.countryCode} width={27} />}
          title={centre.name}
          subtitle={joinLabels([translateText(centre.city), translateCountry(centre.countryCode)])}
          isChecked={centre.id === (unconfirmedCentre?.id ?? values.centreId)}
          onPress={() => handleSelect(centre)}
        />
      )}
      placeholder={<CataloguePlaceholder shape="avatarRow" />}
      footer={
        unconfirmedCentre && (
          <View style={layout.stack}>
            <Banner
              icon="alert-circle-outline"
              title={t('trips.droppedBrands', { centre: unconfirmedCentre.name })}
              detail={joinLabels(getDroppedBrands(unconfirmedCentre).map((item) => item.brandName))}
            />
            <Button
              label={t('trips.changeCentre')}
              onPress={() => changeCentre(unconfirmedCentre)}
            />
          </View>
        )
      }
      onClose={onClose}
    />
  );
}

export function CentreField({ values, error, onChange }: Props): ReactNode {
  const { t } = useLocalization();
  const { translateText } = useFeedText();
  const catalogue = useCatalogue();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ListRow
        leading={<IconTile icon="storefront-outline" />}
        title={getTripCentreName(catalogue, values) || t('trips.chooseCentre')}
        subtitle={translateText(catalogue.centres.get(values.centreId)?.hoursText ?? '')}
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <CentrePicker values={values} onChange={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
