export type PickedFile = {name: string; path: string};

/** The clerk's files. Every failure is a FileError. */
export type FileAccess = {
  /** Opens the system picker and gives a local copy, or null when the clerk cancels. */
  pick(): Promise<PickedFile | null>;
  size(path: string): Promise<number>;
  read(path: string): Promise<Uint8Array>;
  /** Deletes the local copy. Never rejects. */
  discard(path: string): Promise<void>;
};

export type TextFile = {name: string; text: string};
export type RecapFiles = {csv: TextFile; summary: TextFile};

export type ExportOutcome =
  /** The share sheet opened or the clerk cancelled. No platform tells whether anything was sent. */
  | {status: 'handed-over'}
  | {status: 'saved'}
  /** Sharing failed, so the files were left in the documents folder. */
  | {status: 'kept'; folder: string};

/** Rejects when the files cannot be written. */
export type Exporter = {
  share(files: RecapFiles): Promise<ExportOutcome>;
  /** Lets the clerk choose where on the device the files go. */
  save(files: RecapFiles): Promise<ExportOutcome>;
  /** Deletes every export that the app still holds. */
  clear(): Promise<void>;
};

/** Writes into an uncontrolled text input, which React Native has no prop for. */
export type TextFieldWriter = {
  /** A phone ignores a write that an unreported keystroke has overtaken. A browser never does. */
  mayDropWrites: boolean;
  /** Replaces the text, selected from `selectFrom` to its end. `eventCount` is the input's latest. */
  write(input: object, text: string, selectFrom: number, eventCount: number): void;
};
