const ERROR_VALUES: Record<number, string> = {
  0: '#NULL!',
  7: '#DIV/0!',
  15: '#VALUE!',
  23: '#REF!',
  29: '#NAME?',
  36: '#NUM!',
};

export const errorValue = (code: number) => ERROR_VALUES[code] ?? '#N/A';
