import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '@/theme/metrics';
import { NoResultsView } from '../EmptyView';
import { SearchField } from '../form/SearchField';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { SheetFrame } from './Sheet';

export type PickerOption = { id: string; title: string; subtitle?: string; group?: string };

type Props = {
  title: string;
  searchLabel: string;
  /** Returns the matching options, with those of one group adjacent. */
  findOptions: (searchText: string) => PickerOption[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
  onClose: () => void;
};

function PickerContent({
  title,
  searchLabel,
  findOptions,
  selectedId,
  onSelect,
  onClose,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const options = findOptions(searchText);

  function selectOption(id: string): void {
    onSelect(id);
    onClose();
  }

  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} className="flex-1">
      <View className="gap-3 px-4 pb-2">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <SearchField label={searchLabel} value={searchText} onChange={setSearchText} />
      </View>
      <BottomSheetFlatList
        data={options}
        keyExtractor={(option) => option.id}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: insets.bottom + GUTTER }}
        ListEmptyComponent={<NoResultsView searchTerm={searchText} />}
        renderItem={({ item: option, index }) => (
          <View className="border-b border-border">
            {option.group !== options[index - 1]?.group && (
              <Text role="heading" variant="overline" color="primary-text" className="pt-4">
                {option.group}
              </Text>
            )}
            <ListRow
              title={option.title}
              subtitle={option.subtitle}
              trailing={
                option.id === selectedId && <Icon name="checkmark-circle" color="primary-text" />
              }
              onPress={() => selectOption(option.id)}
            />
          </View>
        )}
      />
    </View>
  );
}

/** A searchable list from which the user picks one option. */
export function PickerSheet(props: Props): ReactNode {
  return (
    <SheetFrame isFullHeight onClose={props.onClose}>
      <PickerContent {...props} />
    </SheetFrame>
  );
}
