import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, getTintColor, radii, sizes, spacing } from '../../theme';
import { normalizeSearchText } from '../../utils';
import { ListCell } from '../base/ListCell';
import { Stack } from '../base/Stack';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import type { Option } from '../controls/Option';
import { SearchField } from '../controls/SearchField';
import { NoResultsState } from '../states/EmptyState';
import { Sheet } from './Sheet';
import type { SheetVisibilityProps } from './Sheet';

interface OptionListProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
}

const MAX_UNSEARCHED_OPTION_COUNT = 8;

/** Picks one option and closes. A long list gets a search field. */
export function OptionPickerSheet<Value>({
  isVisible,
  onClose,
  onSelect,
  ...listProps
}: OptionListProps<Value> & SheetVisibilityProps): ReactElement {
  const { title, options, value } = listProps;
  const isSearchable = options.length > MAX_UNSEARCHED_OPTION_COUNT;

  function selectOption(selectedValue: Value): void {
    onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={title}
      isFullHeight={isSearchable}
    >
      {isSearchable ? (
        <SearchableOptionList {...listProps} onSelect={selectOption} />
      ) : (
        <View role="radiogroup" aria-label={title}>
          {options.map(option => (
            <OptionRow
              key={String(option.value)}
              option={option}
              isSelected={option.value === value}
              onSelect={selectOption}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}

function SearchableOptionList<Value>({
  title,
  options,
  value,
  onSelect,
}: OptionListProps<Value>): ReactElement {
  const [search, setSearch] = useState('');
  const matches = useMemo(() => {
    const query = normalizeSearchText(search);
    const filtered = options.filter(({ label, description = '' }) =>
      normalizeSearchText(`${label} ${description}`).includes(query),
    );
    // The current choice leads the list, so that it is visible without scrolling.
    return [
      ...filtered.filter(option => option.value === value),
      ...filtered.filter(option => option.value !== value),
    ];
  }, [options, search, value]);

  return (
    <>
      <SearchField
        placeholder="Search"
        value={search}
        onChangeText={setSearch}
      />
      {matches.length === 0 ? (
        <NoResultsState search={search} />
      ) : (
        <Stack fill role="radiogroup" aria-label={title}>
          <FlashList
            data={matches}
            CellRendererComponent={ListCell}
            keyExtractor={option => String(option.value)}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => (
              <OptionRow
                option={item}
                isSelected={item.value === value}
                onSelect={onSelect}
              />
            )}
          />
        </Stack>
      )}
    </>
  );
}

interface OptionRowProps<Value> {
  option: Option<Value>;
  isSelected: boolean;
  onSelect: (value: Value) => void;
}

function OptionRow<Value>({
  option,
  isSelected,
  onSelect,
}: OptionRowProps<Value>): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(option.value)}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Stack fill gap="xxs">
        <Text variant="bodyStrong" color={isSelected ? 'accent' : 'text'}>
          {option.label}
        </Text>
        {option.description ? (
          <Text variant="caption" color={isSelected ? 'textSoft' : 'textMuted'}>
            {option.description}
          </Text>
        ) : null}
      </Stack>
      {isSelected && <Check size={sizes.icon} color={colors.accent} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  selected: { backgroundColor: getTintColor('accent') },
});
