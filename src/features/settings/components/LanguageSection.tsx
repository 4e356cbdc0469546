import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { useLocalization } from '@/i18n';
import { LANGUAGE_DETAILS, LANGUAGES, type Language } from '@/i18n/languages';
import { useServices } from '@/services/ServicesContext';
import { playToggleHaptic } from '@/utils/feedback';

import { isRestartRequired, restartApp, selectLanguage } from '../utils/language';

export function LanguageSection(): ReactNode {
  const { t, language: selectedLanguage } = useLocalization();
  const { system } = useServices();
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  function handleSelect(language: Language): void {
    playToggleHaptic();
    selectLanguage(system, language);
    setIsPromptOpen(isRestartRequired(system, language));
  }

  function handleRestart(): void {
    setIsPromptOpen(false);
    restartApp(system);
  }

  return (
    <Section title={t('settings.language')}>
      {isRestartRequired(system, selectedLanguage) && !isPromptOpen && (
        <Banner
          icon="refresh"
          tone="info"
          title={t('settings.restartPending')}
          action={{ label: t('settings.restartNow'), onPress: handleRestart }}
        />
      )}
      <RowGroup>
        {LANGUAGES.map((language) => (
          <ChoiceRow
            key={language}
            role="radio"
            isChecked={language === selectedLanguage}
            aria-label={LANGUAGE_DETAILS[language].nativeName}
            title={LANGUAGE_DETAILS[language].nativeName}
            onPress={() => handleSelect(language)}
          />
        ))}
      </RowGroup>
      {isPromptOpen && (
        <ConfirmDialog
          title={t('settings.restartTitle')}
          message={t('settings.restartMessage')}
          confirmLabel={t('settings.restartNow')}
          cancelLabel={t('settings.restartLater')}
          confirmVariant="primary"
          onConfirm={handleRestart}
          onCancel={() => setIsPromptOpen(false)}
        />
      )}
    </Section>
  );
}
