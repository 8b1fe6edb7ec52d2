import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PackageSize, Vehicle, type FeeQuote } from '@/api/generated';
import { FieldFrame } from '@/components/form/FieldFrame';
import { TextField } from '@/components/form/TextField';
import { AmountField } from '@/components/form/typedFields';
import { OptionTiles } from '@/components/OptionTiles';
import { SegmentedControl } from '@/components/SegmentedControl';
import { findQuote } from '@/features/orders/feeQuotes';
import { VEHICLE_ICONS } from '@/features/orders/orderStatus';
import { PackagePhotoButton } from '@/features/photos/PackagePhotoButton';
import { joinParts } from '@/i18n/i18n';
import { convertToFils } from '@/utils/money';
import type { OrderValues } from './orderSchema';

export function PackageFields({ quotes }: { quotes: FeeQuote[] }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<OrderValues>();
  const { value: size, onChange: setSize } = useController({ control, name: 'size' }).field;
  const { value: vehicle, onChange: setVehicle } = useController({
    control,
    name: 'vehicle',
  }).field;
  const { value: photoUri, onChange: setPhotoUri } = useController({
    control,
    name: 'photoUri',
  }).field;

  const sizeOptions = Object.values(PackageSize).map((value) => {
    const surchargeKwd = quotes.find((quote) => quote.size === value)?.size_surcharge_kwd ?? '0';
    const surcharge = convertToFils(surchargeKwd) > 0 && `+${surchargeKwd}`;
    return { value, label: joinParts([t(`orders.sizes.${value}`), surcharge], ' ') };
  });
  const vehicleOptions = Object.values(Vehicle).map((value) => {
    const quote = findQuote(quotes, value, size);
    return {
      value,
      label: t(`orders.vehicles.${value}`),
      icon: VEHICLE_ICONS[value],
      caption: quote ? t('common.amount', { amount: quote.fee_kwd }) : t('newOrder.unavailable'),
    };
  });

  return (
    <>
      <TextField
        control={control}
        name="package_desc"
        label={t('newOrder.package')}
        placeholder={t('newOrder.packagePlaceholder')}
        trailing={<PackagePhotoButton uri={photoUri} onChange={setPhotoUri} />}
      />
      <SegmentedControl
        label={t('newOrder.size')}
        options={sizeOptions}
        value={size}
        onChange={setSize}
      />
      <FieldFrame
        label={t('newOrder.vehicle')}
        error={findQuote(quotes, vehicle, size) ? undefined : t('fieldErrors.large_needs_car')}
      >
        <OptionTiles
          label={t('newOrder.vehicle')}
          options={vehicleOptions}
          value={vehicle}
          onChange={setVehicle}
        />
      </FieldFrame>
      <AmountField control={control} name="cod_kwd" label={t('newOrder.cod')} />
    </>
  );
}
