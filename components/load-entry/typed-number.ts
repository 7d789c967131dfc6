// A key that overtakes a clear reaches us within a frame or two.
const OVERTAKING_MS = 1000;

/**
 * Follows the text of an uncontrolled input and knows which part of it is the next log number.
 *
 * A phone drops our clear when another key has arrived in the meantime, so that the next scan
 * lands behind the last. The first change after a clear tells: had the clear worked, one key
 * could not have made a text that is longer than the old one and starts with it.
 */
export const createTypedNumber = (mayDropClear: boolean) => {
  let fieldText = '';
  let alreadySubmitted = '';
  let unconfirmedClearAt: number | undefined;
  let number = '';
  let isUnclear = false;
  let isRestored = false;

  const change = (text: string) => {
    if (unconfirmedClearAt !== undefined) {
      const wasDropped =
        fieldText !== '' && text.length > fieldText.length && text.startsWith(fieldText);
      alreadySubmitted = wasDropped ? fieldText : '';
      // This late, it may as well be a paste of a longer number. Neither reading is safe.
      isUnclear = wasDropped && Date.now() - unconfirmedClearAt > OVERTAKING_MS;
      unconfirmedClearAt = undefined;
    } else if (!text.startsWith(alreadySubmitted)) {
      alreadySubmitted = '';
      isUnclear = false;
    }
    fieldText = text;
    isRestored = false;
    number = isUnclear ? text : text.slice(alreadySubmitted.length);
  };

  return {
    change,
    current: () => number,

    /** The caret is inside the old text: our write worked, or the clerk is editing what shows. */
    select: (end: number) => {
      if (unconfirmedClearAt !== undefined && end <= fieldText.length) {
        unconfirmedClearAt = undefined;
      }
    },

    /** Hands over the number, after which the caller clears the field. */
    submit: (text = isRestored ? number : fieldText) => {
      if (isRestored && text === number) {
        fieldText = text;
      } else if (text !== fieldText && text !== number) {
        change(text);
      }
      const submitted = {number, isUnclear};
      if (number !== '') {
        unconfirmedClearAt = mayDropClear ? Date.now() : undefined;
        alreadySubmitted = number = '';
        isUnclear = isRestored = false;
      }
      return submitted;
    },

    /** The caller has put a refused number back, which a key may overtake like the clear. */
    restore: (text: string) => {
      number = text;
      isRestored = true;
    },

    /** The caller has filled the field with a tapped suggestion. */
    fill: (text: string) => {
      unconfirmedClearAt = undefined;
      alreadySubmitted = '';
      isUnclear = false;
      change(text);
    },
  };
};
