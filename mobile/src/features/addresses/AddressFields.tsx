import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextField } from '@/components/form/TextField';
import { PinField } from '@/features/map/PinField';
import type { AddressValues } from './addressSchema';
import { AddressSuggestions } from './AddressSuggestions';
import { AreaField } from './AreaField';

type TextName = Exclude<keyof AddressValues, 'area' | 'lat' | 'lng'>;

/** The address inputs of any form whose schema extends addressSchema. */
export function AddressFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<AddressValues>();
  const [focusedName, setFocusedName] = useState<TextName>();

  function renderField(name: TextName, nextName: TextName): ReactNode {
    const isRequired = name === 'block' || name === 'street';
    return (
      <TextField
        control={control}
        name={name}
        nextName={nextName}
        label={t(`addresses.${name}`)}
        placeholder={isRequired ? undefined : t('common.optional')}
        keyboardType={name === 'block' ? 'number-pad' : 'default'}
        autoCorrect={false}
        onFocus={() => setFocusedName(name)}
        className="flex-1"
      />
    );
  }

  return (
    <>
      <AreaField />
      <View className="flex-row gap-2">
        {renderField('block', 'street')}
        {renderField('street', 'building')}
        {renderField('building', 'avenue')}
      </View>
      {(focusedName === 'block' || focusedName === 'street') && (
        <AddressSuggestions name={focusedName} />
      )}
      <View className="flex-row gap-2">
        {renderField('avenue', 'floor')}
        {renderField('floor', 'apartment')}
        {renderField('apartment', 'notes')}
      </View>
      <TextField
        control={control}
        name="notes"
        label={t('addresses.notes')}
        placeholder={t('common.optional')}
        multiline
      />
      <PinField />
    </>
  );
}
