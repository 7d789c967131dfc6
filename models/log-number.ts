import {tidyText} from './text';

export const MAX_LOG_NUMBER_LENGTH = 100;

export const normaliseLogNumber = (text: string) => tidyText(text.toUpperCase());
