import type { ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import { Flag } from '@/components/Flag';

import { useFeedText } from '../hooks/useFeedText';

interface Props {
  countryCodes: string[];
  selectedCode: string | null;
  onChange: (countryCode: string | null) => void;
}

export function CountryChips({ countryCodes, selectedCode, onChange }: Props): ReactNode {
  const { translateCountry } = useFeedText();

  return countryCodes.map((countryCode) => (
    <Chip
      key={countryCode}
      label={translateCountry(countryCode)}
      leading={<Flag countryCode={countryCode} />}
      isSelected={countryCode === selectedCode}
      onPress={() => onChange(countryCode === selectedCode ? null : countryCode)}
    />
  ));
}
