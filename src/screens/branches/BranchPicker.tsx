import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, OptionPickerSheet } from '../../components';
import type { SheetVisibilityProps } from '../../components';
import { useBranches, useSelectBranch, useSelectedBranch } from '../../store';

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
  return (
    <View style={styles.chip}>
      <Chip
        icon={MapPin}
        label={label ?? branch.name}
        onPress={() => setIsOpen(true)}
      />
      <BranchPickerSheet isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 132 },
});
