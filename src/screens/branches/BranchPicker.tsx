import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  IconButton,
  OptionPickerSheet,
  useIsNarrow,
} from '../../components';
import type { SheetVisibilityProps } from '../../components';
import { useSelectBranch, useSelectedBranch } from '../../store';
import { useBranchOptions } from './useBranchOptions';

/** Changes the branch that the whole app works in. */
export function BranchPickerSheet(props: SheetVisibilityProps): ReactElement {
  return (
    <OptionPickerSheet
      {...props}
      title="Branch"
      options={useBranchOptions()}
      value={useSelectedBranch().id}
      onSelect={useSelectBranch()}
    />
  );
}

/** A header action that names the selected branch and opens the picker. */
export function BranchChip({ label }: { label?: string }): ReactElement {
  const branch = useSelectedBranch();
  const [isOpen, setIsOpen] = useState(false);
  const isNarrow = useIsNarrow();
  const text = label ?? branch.name;
  const openPicker = (): void => setIsOpen(true);
  return (
    <View style={styles.chip}>
      {isNarrow ? (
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
