import type { ReactNode } from 'react';

import { StackScreen } from '@/components/StackScreen';
import { TabScreen } from '@/components/TabScreen';
import { CataloguePlaceholder } from '@/features/catalogue/components/CataloguePlaceholder';
import { Calculator } from '@/features/tax-free/components/Calculator';
import { CountrySelector } from '@/features/tax-free/components/CountrySelector';
import { useSelectedRule } from '@/features/tax-free/hooks/useSelectedRule';
import { useLocalization } from '@/i18n';

import type { StackParamList } from './params';

interface Props {
  /** The tab has no params; a centre or a trip pushes the screen with its country. */
  route: { params?: StackParamList['Calculator'] };
}

export function CalculatorScreen({ route }: Props): ReactNode {
  const { t } = useLocalization();
  const { rule, selectCountry } = useSelectedRule(route.params?.countryCode);
  const Container = route.params ? StackScreen : TabScreen;

  return (
    <Container
      title={t('tabs.taxFree')}
      action={rule && <CountrySelector countryCode={rule.countryCode} onSelect={selectCountry} />}
    >
      {rule ? <Calculator countryRule={rule} /> : <CataloguePlaceholder shape="imageCard" />}
    </Container>
  );
}
