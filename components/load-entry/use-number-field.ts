import {useMemo, useState, type SyntheticEvent} from 'react';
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
    /** The text that the app has put in the field, while it is untouched, and what that stands for. */
    let given: {start: number; end: number; answers?: LogNumber; isTapped?: boolean} | undefined;

    const edited = () => {
      edits++;
      setQuery(typed.current());
    };
    /** Selected, so that the next number replaces it. */
    const show = (number: string, answers?: LogNumber) => {
      const {text, start} = typed.overwrite(number);
      given = number ? {start, end: text.length, answers} : undefined;
      if (input.current) {
        textField.write(input.current, text, start, eventCount);
      }
      edited();
    };

    const submit = async (scan: Scan) => {
      const editsAtSubmit = edits;
      // A refused number comes back, but never over something typed since.
      if (!(await submitScan(scan)) && edits === editsAtSubmit) {
        show(scan.logNumber, scan.logNumber);
      }
    };
    const clearAndSubmit = (scan: Scan | undefined, answers = given?.answers) => {
      if (scan) {
        show('');
        void submit({...scan, answers});
      }
    };

    /** The first tap keeps the number selected, or the next scan would join it. */
    const isFirstTap = () => !!given && !given.isTapped && (given.isTapped = true);

    const handlers: TextInputProps & {onMouseDown(event: SyntheticEvent): void} = {
      onChange: ({nativeEvent}) => {
        eventCount = nativeEvent.eventCount;
        given = undefined;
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
      // A browser can be stopped from moving the caret. A phone only tells that it has.
      onMouseDown: event => isFirstTap() && event.preventDefault(),
      onSelectionChange: ({nativeEvent: {selection}}) => {
        const {start, end} = selection;
        if (given && input.current && start === end && start >= given.start && isFirstTap()) {
          textField.select?.(input.current, given.start, given.end, eventCount);
        }
      },
      // Gives a phone's field its first mark. Android may wipe what is written before its layout.
      onLayout: () => edits === 0 && show(''),
      onSubmitEditing: ({nativeEvent}) => clearAndSubmit(typed.toSubmit(nativeEvent.text)),
    };

    return {
      handlers,
      clear: () => show(''),
      fill: (logNumber: LogNumber) => show(logNumber, given?.answers ?? typed.current()),
      addTyped: () => clearAndSubmit(typed.toSubmit()),
      addSuggested: (logNumber: LogNumber) =>
        clearAndSubmit({logNumber}, given?.answers ?? typed.current()),
    };
  }, [input, textField, submitScan, dismissResult]);

  return {query, ...field};
};
