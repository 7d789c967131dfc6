import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, type ComponentRef, type RefObject} from 'react';
import {Keyboard, type TextInput, type TextInputProps} from 'react-native';
import type {ScreenProps} from '../app/routes';

export type InputRef = RefObject<ComponentRef<typeof TextInput> | null>;

export type FocusRule = {
  isUnderDialog: boolean;
  /** The dialog has a field of its own, which alone may take the focus. */
  yields: boolean;
  /** Under a picker, the field takes a scanner's keys without raising the keyboard. */
  isSilent: boolean;
};

// A browser adds the modifier keys to the event.
type Key = {key: string; shiftKey?: boolean};

// A browser would scroll to the field between a tap's press and its release, and lose the tap.
const focusOn = (input: RefObject<{focus(options: object): void} | null>) =>
  input.current?.focus({preventScroll: true});

/** The one owner of the log number field's focus. */
export const useFieldFocus = (
  input: InputRef,
  {isUnderDialog, yields, isSilent}: FocusRule,
  onTab: () => void,
) => {
  const navigation = useNavigation<ScreenProps<'LoadEntry'>['navigation']>();
  const mayLeave = useRef(false);
  const wasSilent = useRef(false);

  useEffect(() => {
    // Only a new focus raises or lowers the keyboard.
    if (isSilent || wasSilent.current) {
      input.current?.blur();
    }
    wasSilent.current = isSilent;
    focusOn(input);
    // Android may not raise the keyboard during a transition, and ignores a second focus().
    return navigation.addListener('transitionEnd', ({data}) => {
      if (!data.closing && !Keyboard.isVisible()) {
        input.current?.blur();
        focusOn(input);
      }
    });
  }, [input, isUnderDialog, isSilent, navigation]);

  const handlers: TextInputProps = {
    // Tab ends a scan. Shift+Tab stays a keyboard user's way out of the field.
    onKeyPress: event => {
      const {key, shiftKey} = event.nativeEvent as Key;
      mayLeave.current = key === 'Tab' && !!shiftKey;
      if (key === 'Tab' && !shiftKey) {
        event.preventDefault();
        onTab();
      }
    },
    onBlur: ({nativeEvent}) => {
      // In a browser any tap takes the focus, and the event tells where to.
      const {relatedTarget: next} = nativeEvent as {relatedTarget?: {tagName: string} | null};
      const isTaken = yields && (next === undefined || next?.tagName === 'INPUT');
      if (!isTaken && !mayLeave.current && navigation.isFocused()) {
        focusOn(input);
      }
      mayLeave.current = false;
    },
  };
  return {handlers, focus: () => focusOn(input)};
};
