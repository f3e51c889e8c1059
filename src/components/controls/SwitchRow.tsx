import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { colors } from '../../theme';
import { ListRow } from '../display/ListRow';

export interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

const TRACK_COLORS = { false: colors.selected, true: colors.accent };

/** A list row with the platform's switch. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      title={label}
      subtitle={description}
      subtitleLineCount={0}
      action={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={TRACK_COLORS}
          thumbColor={colors.text}
          ios_backgroundColor={colors.selected}
          hitSlop={12}
          style={styles.switch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  switch: { alignSelf: 'center' },
});
