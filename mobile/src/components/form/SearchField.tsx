import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { convertToWesternDigits } from '@/utils/textNormalization';
import { InputBox } from './InputBox';
import { InputButton } from './InputButton';

const MAX_SEARCH_LENGTH = 100;

type Props = {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
};

export function SearchField({ label, value, onChange, autoFocus }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search-outline"
      value={value}
      onChangeText={(text) => onChange(convertToWesternDigits(text))}
      maxLength={MAX_SEARCH_LENGTH}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <InputButton
            icon="close-circle"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
