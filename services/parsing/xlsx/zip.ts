import {buf as crc32} from 'crc-32';
import {Inflate} from 'pako';

export type ZipEntry = {packed: Uint8Array; isDeflated: boolean; size: number; checksum: number};

// The offsets of the fields in each of the archive's records, and the length of its fixed part.
const END = {signature: 0x06054b50, directory: 16, length: 22};
const ZIP64_LOCATOR = {end: 8, length: 20};
const ZIP64_END = {directory: 48};
const ENTRY = {
  signature: 0x02014b50,
  method: 10,
  checksum: 16,
  packedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  header: 42,
  length: 46,
};
const HEADER = {nameLength: 26, extraLength: 28, length: 30};
const EXTRA = {zip64Id: 1, dataLength: 2, length: 4};

const STORED = 0;
const SEE_ZIP64 = 0xffffffff;
const MAX_COMMENT_LENGTH = 0xffff;
// Small, since it can unpack to a thousand times its size.
const MAX_PACKED_CHUNK = 2048;
const PIECE_BYTES = 32_768;

/**
 * The entries by lower-case name, from the archive's directory. fflate would either unpack an
 * entry in one block or scan for signatures, and checks no checksum. A bad offset throws a RangeError.
 */
export const listZip = (bytes: Uint8Array) => {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const u16 = (at: number) => view.getUint16(at, true);
  const u32 = (at: number) => view.getUint32(at, true);
  const u64 = (at: number) => u32(at) + u32(at + 4) * 2 ** 32;

  const findDirectory = () => {
    const last = bytes.length - END.length;
    for (let end = last; end >= last - MAX_COMMENT_LENGTH; end--) {
      if (u32(end) === END.signature) {
        return u32(end + END.directory) === SEE_ZIP64
          ? u64(u64(end - ZIP64_LOCATOR.length + ZIP64_LOCATOR.end) + ZIP64_END.directory)
          : u32(end + END.directory);
      }
    }
    throw new Error('Zip archive has no directory');
  };

  const entries = new Map<string, ZipEntry>();
  for (let at = findDirectory(); u32(at) === ENTRY.signature;) {
    const nameEnd = at + ENTRY.length + u16(at + ENTRY.nameLength);
    const extrasEnd = nameEnd + u16(at + ENTRY.extraLength);
    let extra = nameEnd;
    while (extra < extrasEnd && u16(extra) !== EXTRA.zip64Id) {
      extra += EXTRA.length + u16(extra + EXTRA.dataLength);
    }
    // The Zip64 extra holds only those of these fields that point to it, in this order.
    let wideFields = 0;
    const field = (offset: number) =>
      u32(at + offset) === SEE_ZIP64
        ? u64(extra + EXTRA.length + 8 * wideFields++)
        : u32(at + offset);
    const size = field(ENTRY.size);
    const packedSize = field(ENTRY.packedSize);
    const header = field(ENTRY.header);

    const start =
      header + HEADER.length + u16(header + HEADER.nameLength) + u16(header + HEADER.extraLength);
    const name = String.fromCharCode(...bytes.subarray(at + ENTRY.length, nameEnd));
    entries.set(name.replace(/\\/g, '/').replace(/^\//, '').toLowerCase(), {
      packed: bytes.subarray(start, start + packedSize),
      isDeflated: u16(at + ENTRY.method) !== STORED,
      size,
      checksum: view.getInt32(at + ENTRY.checksum, true),
    });
    at = extrasEnd + u16(at + ENTRY.commentLength);
  }
  return entries;
};

/** Unpacks piece by piece, and throws unless the result is what the directory promised. */
export function* unpack({packed, isDeflated, size, checksum}: ZipEntry) {
  const pieces: Uint8Array[] = [];
  const inflate = new Inflate({raw: true, chunkSize: PIECE_BYTES});
  inflate.onData = piece => pieces.push(piece);
  const packedPiece = Math.ceil((PIECE_BYTES * packed.length) / size);
  const chunkBytes = isDeflated ? Math.min(packedPiece, MAX_PACKED_CHUNK) : PIECE_BYTES;
  let unpackedSize = 0;
  let unpackedChecksum = 0;
  for (let at = 0; at < packed.length && unpackedSize <= size && !inflate.err; at += chunkBytes) {
    const chunk = packed.subarray(at, at + chunkBytes);
    if (isDeflated) {
      inflate.push(chunk);
    } else {
      pieces.push(chunk);
    }
    for (const piece of pieces.splice(0)) {
      unpackedSize += piece.length;
      unpackedChecksum = crc32(piece, unpackedChecksum);
      yield piece;
    }
  }
  if (unpackedSize !== size || unpackedChecksum !== checksum) {
    throw new Error('Zip entry does not match its size or checksum');
  }
}
