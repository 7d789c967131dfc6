import type {OutgoingFile, Parcel} from './device';

/** The file first, then the summary as a file. */
export const filesOf = ({file, summary}: Parcel): OutgoingFile[] => [
  ...(file ? [file] : []),
  ...(summary ? [{name: summary.name, mimeType: 'text/plain', pieces: [summary.text]}] : []),
];
