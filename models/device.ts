import type {ExportedEntry} from './repositories';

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

export type Pieces<Piece> = Iterable<Piece> | AsyncIterable<Piece>;

/** A piece at a time, with text as UTF-8, or as a copy of a file on the phone. */
export type FileContent = {pieces: Pieces<string | Uint8Array>} | {copyOf: string};
export type OutgoingFile = FileContent & {name: string; mimeType: string};

export type Summary = {name: string; text: string};

/** What leaves the app in one go. */
export type Parcel = {file: OutgoingFile; summary?: Summary} | {file?: never; summary: Summary};

export type ExportOutcome =
  /** The share sheet opened or the clerk cancelled. No platform tells whether anything was sent. */
  | {status: 'handed-over'}
  /** By name. Android asks once for each file, so the clerk may stop after the first. */
  | {status: 'saved'; saved: string[]; unsaved: string[]}
  /** `isKept`: a copy was left where the phone's file manager shows it. */
  | {status: 'not-shared'; isKept: boolean};

/** A written parcel. */
export type Delivery = {
  /** Never settles when the clerk chooses an app and then backs out of it. */
  share(): Promise<ExportOutcome>;
  /** Lets the clerk choose where on the device the files go. */
  save(): Promise<ExportOutcome>;
};

export type Exporter = {
  /** The entries as an XLSX. `name` is without the extension. */
  workbookFile(name: string, pages: Pieces<ExportedEntry[]>): OutgoingFile;
  /** Rejects with the error of the disk, or of the file's pieces. */
  write(parcel: Parcel): Promise<Delivery>;
  /** Deletes the exports and the copies of picked files that earlier runs left in the cache. */
  clearCache(): Promise<void>;
  /** Also deletes the exports that were kept because they could not be shared. */
  clear(): Promise<void>;
};

/** Writes into an uncontrolled text input, which React Native has no prop for. */
export type TextFieldWriter = {
  /** A phone ignores a write that an unreported keystroke has overtaken. A browser never does. */
  mayDropWrites: boolean;
  /** Replaces the text, selected from `selectFrom` to its end. `eventCount` is the input's latest. */
  write(input: object, text: string, selectFrom: number, eventCount: number): void;
};
