import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewStyle } from 'react-native';
import { colors } from '../../theme';

export const IsInSheetContext = createContext(false);

/** Returns the fill of a card or field, one step lighter than what it is drawn on. */
export function useControlBackground(): ViewStyle {
  return useContext(IsInSheetContext) ? styles.raised : styles.surface;
}

const styles = StyleSheet.create({
  surface: { backgroundColor: colors.surface },
  raised: { backgroundColor: colors.raised },
});
