import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import type { Ref, RefObject } from 'react';
import type { TextInput } from 'react-native';

/** False while a sheet enters: Android shows no keyboard for an input whose window has no focus yet. */
export const CanAutoFocusContext = createContext(true);

/** Returns the ref for a `TextInput`. It forwards the input to `ref`, and implements `autoFocus`. */
export function useInputRef(
  ref: Ref<TextInput> | undefined,
  autoFocus: boolean | undefined,
): RefObject<TextInput | null> {
  const inputRef = useRef<TextInput>(null);
  const shouldFocus = useContext(CanAutoFocusContext) && autoFocus;
  useImperativeHandle(ref, () => inputRef.current as TextInput);
  useEffect(() => {
    if (shouldFocus) {
      inputRef.current?.focus();
    }
  }, [shouldFocus]);
  return inputRef;
}
