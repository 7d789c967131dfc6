import type {TextFieldWriter} from '../../models/device';

export const textField: TextFieldWriter = {
  mayDropWrites: false,
  write(input, text, selectFrom) {
    const element = input as HTMLInputElement;
    element.value = text;
    element.setSelectionRange(selectFrom, text.length);
    // People read a long number by its ending.
    element.scrollLeft = element.scrollWidth;
  },
};
