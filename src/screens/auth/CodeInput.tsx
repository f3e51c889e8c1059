import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Row, Text } from '../../components';
import { colors, radii } from '../../theme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  isInvalid: boolean;
  onChange: (digits: string) => void;
}

/** One cell per digit, under a single invisible input, so that paste and autofill work. */
export function CodeInput({
  value,
  isInvalid,
  onChange,
}: CodeInputProps): ReactElement {
  return (
    <View>
      <Row gap="sm" aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_item, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === value.length && styles.activeCell,
              isInvalid && styles.invalidCell,
            ]}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="6-digit code"
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        keyboardAppearance="dark"
        keyboardType="number-pad"
        value={value}
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  activeCell: { borderColor: colors.accent },
  invalidCell: { borderColor: colors.danger },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: colors.transparent,
    // iOS sends no touches to a view whose opacity is below 0.01.
    opacity: 0.02,
  },
});
