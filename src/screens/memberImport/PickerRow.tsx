import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { IconTile, ListRow, OptionPickerSheet } from '../../components';
import type { Option } from '../../components';

interface PickerRowProps {
  icon: LucideIcon;
  title: string;
  options: readonly Option<string>[];
  value: string | null;
  onSelect: (value: string) => void;
}

export function PickerRow({ icon, ...picker }: PickerRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selected = picker.options.find(({ value }) => value === picker.value);
  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} tone="teal" />}
        title={picker.title}
        subtitle={selected?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionPickerSheet
        {...picker}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
