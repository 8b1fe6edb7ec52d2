import { use, useImperativeHandle, useRef, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type View } from 'react-native';
import { FIELD_BOX_CLASSES, FieldFrame } from '@/components/form/FieldFrame';
import { ScrollToFieldContext } from '@/components/form/FormBody';
import { Icon } from '@/components/Icon';
import { PickerSheet, type PickerOption } from '@/components/sheet/PickerSheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDisclosure } from '@/hooks/useDisclosure';
import { translateFieldError } from '@/i18n/errorMessages';
import { mergeClasses } from '@/utils/mergeClasses';
import type { AddressValues } from './addressSchema';
import { findArea, getGovernorateName, getLocalName, searchAreas } from './kuwaitAreas';

function findAreaOptions(searchText: string): PickerOption[] {
  return searchAreas(searchText).map((area) => ({
    id: area.id,
    title: getLocalName(area),
    group: getGovernorateName(area),
  }));
}

export function AreaField(): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<AddressValues>();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'area' });
  const picker = useDisclosure();
  const frameRef = useRef<View>(null);
  const scrollToField = use(ScrollToFieldContext);
  const area = findArea(value);

  useImperativeHandle(ref, () => ({
    focus() {
      Keyboard.dismiss();
      if (frameRef.current) scrollToField?.(frameRef.current);
    },
  }));

  function selectArea(areaId: string): void {
    // A pin in the previous area would send the driver there.
    if (value !== '' && areaId !== value) {
      setValue('lat', null);
      setValue('lng', null);
    }
    onChange(areaId);
  }

  return (
    <FieldFrame
      ref={frameRef}
      label={t('addresses.area')}
      error={translateFieldError(fieldState.error?.message)}
    >
      <Touchable
        aria-label={t('addresses.area')}
        accessibilityHint={area && getLocalName(area)}
        onPress={picker.open}
        className={mergeClasses(FIELD_BOX_CLASSES, fieldState.invalid && 'border-danger-text')}
      >
        <Text color={area ? 'foreground' : 'foreground-muted'} className="shrink">
          {area ? getLocalName(area) : t('addresses.chooseArea')}
        </Text>
        <Text variant="caption" numberOfLines={1} className="flex-1">
          {area && getGovernorateName(area)}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {picker.isOpen && (
        <PickerSheet
          title={t('addresses.chooseArea')}
          searchLabel={t('addresses.searchAreas')}
          findOptions={findAreaOptions}
          selectedId={value}
          onSelect={selectArea}
          onClose={picker.close}
        />
      )}
    </FieldFrame>
  );
}
