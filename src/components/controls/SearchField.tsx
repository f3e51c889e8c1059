import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { colors, sizes } from '../../theme';
import { TextBox } from '../forms/TextBox';
import type { TextBoxProps } from '../forms/TextBox';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Pick<
  TextBoxProps,
  'autoFocus' | 'onSubmitEditing' | 'ref'
> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
}

const MAX_SEARCH_LENGTH = 100;

export function SearchField(props: SearchFieldProps): ReactElement {
  const { value, onChangeText, placeholder } = props;
  return (
    <TextBox
      {...props}
      role="searchbox"
      aria-label={placeholder}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      maxLength={MAX_SEARCH_LENGTH}
      returnKeyType="search"
      leading={<Search size={sizes.icon} color={colors.textMuted} />}
      action={
        value !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            variant="text"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
