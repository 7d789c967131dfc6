import {useMemo, useRef, useState, type ComponentRef} from 'react';
import type {TextInput, TextInputProps} from 'react-native';
import {normaliseLogNumber} from '../../models/log-number';
import {createTypedNumber} from './typed-number';
import {useServices} from '../app/services-context';

export type Submission = {logNumber: string; isUnclear: boolean};

/**
 * The log number field. It is uncontrolled, because rewriting text while it is typed doubles
 * letters on some Android keyboards. `onSubmit` resolves to whether the log was recorded.
 */
export const useNumberField = (onSubmit: (submission: Submission) => Promise<boolean>) => {
  const {textField} = useServices();
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const [query, setQuery] = useState('');

  const field = useMemo(() => {
    const typed = createTypedNumber(textField.mayDropWrites);
    let eventCount = 0;
    let edits = 0;

    const write = (text: string, selectFrom: number) => {
      if (input.current) {
        textField.write(input.current, text, selectFrom, eventCount);
      }
    };
    const edited = () => {
      edits++;
      setQuery(normaliseLogNumber(typed.current()));
    };

    const submit = async (text?: string) => {
      const {number, isUnclear} = typed.submit(text);
      if (number === '') {
        return;
      }
      write('', 0);
      edited();
      const editsAtSubmit = edits;
      const logNumber = normaliseLogNumber(number);
      const isRefused = logNumber !== '' && !(await onSubmit({logNumber, isUnclear}));
      // Selected, so that the next number replaces it. Never over something typed since.
      if (isRefused && edits === editsAtSubmit) {
        typed.restore(number);
        write(number, 0);
      }
    };

    const handlers: TextInputProps = {
      onChange: ({nativeEvent}) => {
        eventCount = nativeEvent.eventCount;
        typed.change(nativeEvent.text);
        edited();
      },
      onSelectionChange: ({nativeEvent}) => typed.select(nativeEvent.selection.end),
      onSubmitEditing: ({nativeEvent}) => submit(nativeEvent.text),
    };

    return {
      handlers,
      add: () => {
        void submit();
        input.current?.focus();
      },
      fill: (logNumber: string) => {
        typed.fill(logNumber);
        write(logNumber, logNumber.length);
        edited();
        input.current?.focus();
      },
    };
  }, [textField, onSubmit]);

  return {input, query, ...field};
};
