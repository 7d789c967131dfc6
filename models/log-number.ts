import {tidyText} from './text';

export const MAX_LOG_NUMBER_LENGTH = 100;

declare const normalised: unique symbol;

/** Only `normaliseLogNumber` makes one, so text as typed can never be stored or compared. */
export type LogNumber = string & {readonly [normalised]: true};

export const normaliseLogNumber = (text: string) => tidyText(text.toUpperCase()) as LogNumber;

/** People read a long number by its ending. */
export const isLongNumber = (text: string) => text.length > 12;
export const ENDING_LENGTH = 6;
