import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { foldSearchText } from '@/utils/textNormalization';
import type { AddressValues } from './addressSchema';
import { findArea, getLocalName } from './kuwaitAreas';

type SuggestedField = 'block' | 'street';

/** The area's known blocks or streets. The lists are incomplete, so any other value is valid. */
export function AddressSuggestions({ name }: { name: SuggestedField }): ReactNode {
  const { control, setValue, setFocus } = useFormContext<AddressValues>();
  const [areaId, typedText] = useWatch({ control, name: ['area', name] });
  const area = findArea(areaId);
  if (!area) return null;

  const knownValues = name === 'block' ? area.blocks : area.streets.map(getLocalName);
  const suggestions = knownValues.filter((value) =>
    foldSearchText(value).includes(foldSearchText(typedText)),
  );
  if (suggestions.length === 0 || suggestions.includes(typedText)) return null;

  function acceptSuggestion(value: string): void {
    setValue(name, value, { shouldDirty: true, shouldValidate: true });
    setFocus(name === 'block' ? 'street' : 'building');
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerClassName="gap-2"
    >
      {suggestions.map((value) => (
        <Button
          key={value}
          label={value}
          variant="tonal"
          shape="compact"
          className="min-w-touch"
          onPress={() => acceptSuggestion(value)}
        />
      ))}
    </ScrollView>
  );
}
