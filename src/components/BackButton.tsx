import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n';

import { IconButton } from './IconButton';

export function BackButton(): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();

  function goBack(): void {
    // The second tap of a double tap would also close the screen below.
    if (navigation.isFocused()) navigation.goBack();
  }

  return <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />;
}
