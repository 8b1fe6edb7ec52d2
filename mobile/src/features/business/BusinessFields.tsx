import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BusinessType, type BusinessInput } from '@/api/generated';
import { FieldFrame } from '@/components/form/FieldFrame';
import { TextField } from '@/components/form/TextField';
import { PhoneField } from '@/components/form/typedFields';
import type { IconName } from '@/components/Icon';
import { OptionTiles } from '@/components/OptionTiles';

const TYPE_ICONS: Record<BusinessType, IconName> = {
  store: 'bag-handle-outline',
  restaurant: 'restaurant-outline',
  pharmacy: 'medkit-outline',
  retail: 'pricetags-outline',
  other: 'shapes-outline',
};

export function BusinessFields({ control }: { control: Control<BusinessInput> }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'type' }).field;
  return (
    <>
      <TextField
        control={control}
        name="name"
        nextName="phone"
        label={t('business.name')}
        icon="storefront-outline"
        autoCapitalize="words"
      />
      <PhoneField control={control} name="phone" label={t('business.phone')} autoComplete="tel" />
      <FieldFrame label={t('business.type')}>
        <OptionTiles
          label={t('business.type')}
          options={Object.values(BusinessType).map((type) => ({
            value: type,
            label: t(`business.types.${type}`),
            icon: TYPE_ICONS[type],
          }))}
          value={value}
          onChange={onChange}
        />
      </FieldFrame>
    </>
  );
}
