import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip, IconButton, OptionPickerSheet } from '../../components';
import type { SheetVisibilityProps } from '../../components';
import { useBranches, useSelectBranch, useSelectedBranch } from '../../store';

// Below this width, divided by the font scale, the chip would cut the header's title.
const MIN_WIDTH_FOR_LABEL = 360;

/** Changes the branch that the whole app works in. */
export function BranchPickerSheet(props: SheetVisibilityProps): ReactElement {
  const options = useBranches().map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  return (
    <OptionPickerSheet
      {...props}
      title="Branch"
      options={options}
      value={useSelectedBranch().id}
      onSelect={useSelectBranch()}
    />
  );
}

/** A header action that names the selected branch and opens the picker. */
export function BranchChip({ label }: { label?: string }): ReactElement {
  const branch = useSelectedBranch();
  const [isOpen, setIsOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const text = label ?? branch.name;
  const openPicker = (): void => setIsOpen(true);
  return (
    <View style={styles.chip}>
      {width / fontScale < MIN_WIDTH_FOR_LABEL ? (
        <IconButton icon={MapPin} label={text} onPress={openPicker} />
      ) : (
        <Chip icon={MapPin} label={text} onPress={openPicker} />
      )}
      <BranchPickerSheet isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 132 },
});
