import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { PhoneField } from '@/components/form/typedFields';
import { SwitchRow } from '@/components/SwitchRow';
import { AddressFields } from '@/features/addresses/AddressFields';
import { usePickupForm } from '@/features/pickups/pickupForm';
import { usePickupLocations } from '@/features/pickups/pickupQueries';
import type { ScreenProps } from '@/navigation/routes';

export function PickupLocationFormScreen({ route }: ScreenProps<'PickupLocationForm'>): ReactNode {
  const { t } = useTranslation();
  const location = route.params?.location;
  const { form, submission } = usePickupForm(location);
  const { value, onChange } = useController({ control: form.control, name: 'is_default' }).field;
  const isAnotherDefault = usePickupLocations().data?.some(
    ({ id, is_default }) => is_default && id !== location?.id,
  );
  return (
    <FormScreen
      title={location ? t('pickups.edit') : t('pickups.new')}
      form={form}
      submission={submission}
      footer={<SubmitButton submission={submission} label={t('common.save')} />}
    >
      <TextField
        control={form.control}
        name="label"
        nextName="contact_phone"
        label={t('pickups.label')}
        placeholder={t('pickups.labelPlaceholder')}
      />
      <PhoneField
        control={form.control}
        name="contact_phone"
        nextName="area"
        label={t('pickups.contactPhone')}
      />
      <AddressFields />
      {isAnotherDefault && (
        <SwitchRow
          title={t('pickups.makeDefault')}
          subtitle={t('pickups.defaultHint')}
          value={value}
          onChange={onChange}
        />
      )}
    </FormScreen>
  );
}
