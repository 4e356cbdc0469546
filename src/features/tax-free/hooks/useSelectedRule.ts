import { useState } from 'react';

import type { TaxFreeRule } from '@/api/types';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { getAllCentres } from '@/features/catalogue/utils/selectors';
import { rankByFrequency } from '@/utils/collections';

import { useTaxFreeStore } from '../taxFreeStore';

interface RuleSelection {
  /** Undefined if the catalogue has no rule at all. */
  rule: TaxFreeRule | undefined;
  selectCountry: (countryCode: string) => void;
}

/** Selects `initialCountryCode`, else the last choice, else the country with the most centres. */
export function useSelectedRule(initialCountryCode?: string): RuleSelection {
  const catalogue = useCatalogue();
  const { taxFreeRules } = catalogue;
  const lastCountryCode = useTaxFreeStore((state) => state.lastCountryCode);
  const [presetCountryCode, setPresetCountryCode] = useState(initialCountryCode);

  const [rule] = [
    presetCountryCode,
    lastCountryCode,
    ...rankByFrequency(getAllCentres(catalogue).map((centre) => centre.countryCode)),
    ...taxFreeRules.keys(),
  ].flatMap((countryCode) => taxFreeRules.get(countryCode ?? '') ?? []);

  function selectCountry(countryCode: string): void {
    useTaxFreeStore.setState({ lastCountryCode: countryCode });
    setPresetCountryCode(undefined);
  }

  return { rule, selectCountry };
}
