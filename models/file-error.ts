/** Why a file is refused. */
export type FileFault =
  | {code: 'unreadable'; cause: 'password' | 'web-page' | 'damaged' | 'not-a-list' | 'no-access'}
  | {code: 'unreadable'; cause: 'open-quote'; row: number}
  | {code: 'too-large'; cause: 'size' | 'unpacked'}
  | {code: 'too-many-rows'; cause: 'rows'}
  | {code: 'too-many-entries'; cause: 'range'};

export class FileError extends Error {
  constructor(
    readonly fault: FileFault,
    options?: ErrorOptions,
  ) {
    super(fault.code, options);
  }
}

export const refuseNoAccess = (cause: unknown): never => {
  throw new FileError({code: 'unreadable', cause: 'no-access'}, {cause});
};
