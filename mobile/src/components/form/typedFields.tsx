/** Text fields with the keyboard, autofill and adornments of one kind of value. */
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { COUNTRY_CODE, extractNationalNumber } from '@/utils/phoneNumbers';
import { Text } from '../Text';
import { InputButton } from './InputButton';
import { TextField, type TextFieldProps } from './TextField';

export function EmailField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return (
    <TextField
      icon="mail-outline"
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function SecretField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      // A password keeps its digits exactly as typed.
      transformText={(text) => text}
      trailing={
        <InputButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? t('common.hidePassword') : t('common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function PhoneField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return (
    <TextField
      prefix={COUNTRY_CODE}
      keyboardType="phone-pad"
      transformText={extractNationalNumber}
      {...props}
    />
  );
}

export function AmountField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      icon="cash-outline"
      keyboardType="decimal-pad"
      trailing={<Text variant="caption">{t('common.currency')}</Text>}
      {...props}
    />
  );
}
