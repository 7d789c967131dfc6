import {useEffect, useMemo, useState} from 'react';
import type {TextInputProps} from 'react-native';
import {normaliseLogNumber, type LogNumber} from '../../models/log-number';
import {useServices} from '../app/services-context';
import type {Scan} from './store';
import {createTypedNumber} from './typed-number';
import type {InputRef} from './use-field-focus';
import {useActions} from './use-load-entry';

/**
 * The log number field's text. The field is uncontrolled, because rewriting text while it is
 * typed doubles letters on some Android keyboards.
 */
export const useNumberField = (input: InputRef) => {
  const {textField} = useServices();
  const {submit: submitScan, dismissResult} = useActions();
  const [query, setQuery] = useState(normaliseLogNumber(''));

  const field = useMemo(() => {
    const typed = createTypedNumber(textField.mayDropWrites);
    let eventCount = 0;
    let edits = 0;

    const edited = () => {
      edits++;
      setQuery(typed.current());
    };
    /** Selected, so that the next number replaces it. */
    const show = (number: string) => {
      const {text, start} = typed.overwrite(number);
      if (input.current) {
        textField.write(input.current, text, start, eventCount);
      }
      edited();
    };

    const submit = async (scan: Scan) => {
      const editsAtSubmit = edits;
      // A refused number comes back, but never over something typed since.
      if (!(await submitScan(scan)) && edits === editsAtSubmit) {
        show(scan.logNumber);
      }
    };
    const clearAndSubmit = (scan: Scan | undefined) => {
      if (scan) {
        show('');
        void submit(scan);
      }
    };

    const handlers: TextInputProps = {
      onChange: ({nativeEvent}) => {
        eventCount = nativeEvent.eventCount;
        const scans = typed.change(nativeEvent.text);
        if (scans.length > 0 && typed.current() === '') {
          show('');
        }
        edited();
        if (typed.current() !== '') {
          dismissResult();
        }
        scans.forEach(submit);
      },
      onSubmitEditing: ({nativeEvent}) => clearAndSubmit(typed.toSubmit(nativeEvent.text)),
    };

    return {
      handlers,
      show,
      addTyped: () => clearAndSubmit(typed.toSubmit()),
      addSuggested: (logNumber: LogNumber) => clearAndSubmit({logNumber}),
    };
  }, [input, textField, submitScan, dismissResult]);

  // Gives a phone's field its first mark.
  useEffect(() => field.show(''), [field]);

  return {query, ...field};
};
