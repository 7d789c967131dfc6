import type {RecapWords} from './recap-files';
import type {ExportedEntry, Recap} from './repositories';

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

/** In pieces, with text as UTF-8, or as a copy of a file on the phone. */
export type FileContent = {pieces: (string | Uint8Array)[]} | {copyOf: string};
export type OutgoingFile = FileContent & {name: string; mimeType: string};

export type TextFile = OutgoingFile & {pieces: string[]};

/** What leaves the app in one go. The summary is shared as a message, and saved as a file. */
export type Parcel = {files: OutgoingFile[]; summary?: TextFile};

export type ExportOutcome =
  /** The share sheet opened or the clerk cancelled. No platform tells whether anything was sent. */
  | {status: 'handed-over'}
  /** By name. Android asks once for each file, so the clerk may stop after the first. */
  | {status: 'saved'; saved: string[]; unsaved: string[]}
  /** `isKept`: a copy was left where the phone's file manager shows it. */
  | {status: 'not-shared'; isKept: boolean};

/** A written parcel. */
export type Delivery = {
  /** Never settles if the clerk backs out of the chosen app. Several files are saved instead. */
  share(): Promise<ExportOutcome>;
  /** Lets the clerk choose where on the device the files go. */
  save(): Promise<ExportOutcome>;
};

export type Exporter = {
  /** `name` is without the extension, and `entries` are each group's. */
  workbookFile(
    name: string,
    recap: Recap,
    entries: ExportedEntry[][],
    words: RecapWords,
  ): Promise<OutgoingFile>;
  /** Rejects with the error of the disk. */
  write(parcel: Parcel): Promise<Delivery>;
  /** Deletes exports that are some days old, and the copies of picked files. */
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
  select?(input: object, from: number, to: number, eventCount: number): void;
};

/** Keeps the screen on, until the function that it returns is called. */
export type ScreenLock = {stayAwake(): () => void};
