import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppTextInput } from '@/components/AppTextInput';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { Section } from '@/components/Section';
import { useLocalization } from '@/i18n';

import { countCharacters, MAX_NOTES_LENGTH } from '../utils/tripValues';

interface Props {
  notes: string;
  error?: string;
  onChange: (notes: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

/** It has no `maxLength`, which would silently cut off the end of a pasted text. */
export function NotesField({ notes, error, onChange, onFocusChange }: Props): ReactNode {
  const { t, formatNumber } = useLocalization();

  return (
    <Section
      title={t('trips.notes')}
      detail={`${formatNumber(countCharacters(notes))} / ${formatNumber(MAX_NOTES_LENGTH)}`}
    >
      <Card>
        <AppTextInput
          aria-label={t('trips.notes')}
          value={notes}
          placeholder={t('trips.notesPlaceholder')}
          multiline
          textAlignVertical="top"
          onChangeText={onChange}
          onFocus={() => onFocusChange(true)}
          onBlur={() => onFocusChange(false)}
          style={styles.input}
        />
      </Card>
      <FieldError message={error} />
    </Section>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 112, maxHeight: 180, padding: 14, paddingTop: 14 },
});
