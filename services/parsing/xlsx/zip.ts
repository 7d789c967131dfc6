import {buf as crc32} from 'crc-32';
import {Inflate} from 'pako';

export type ZipEntry = {packed: Uint8Array; isDeflated: boolean; size: number; checksum: number};

const END_OF_DIRECTORY = 0x06054b50;
const SEE_ZIP64 = 0xffffffff;
// Small, since 1 KB can unpack to 1 MB.
const PACKED_CHUNK = 2048;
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

  let end = bytes.length - 22;
  while (u32(end) !== END_OF_DIRECTORY) {
    end = bytes.length - end > 0xffff + 22 ? -1 : end - 1;
  }
  const entries = new Map<string, ZipEntry>();
  let at = u32(end + 16) === SEE_ZIP64 ? u64(u64(end - 12) + 48) : u32(end + 16);
  for (; u32(at) === 0x02014b50; at += 46 + u16(at + 28) + u16(at + 30) + u16(at + 32)) {
    const nameEnd = at + 46 + u16(at + 28);
    let zip64 = nameEnd;
    while (zip64 < nameEnd + u16(at + 30) && u16(zip64) !== 1) {
      zip64 += 4 + u16(zip64 + 2);
    }
    const field = (offset: number) =>
      u32(at + offset) === SEE_ZIP64 ? u64((zip64 += 8) - 4) : u32(at + offset);
    const [size, packedSize, header] = [field(24), field(20), field(42)];
    const start = header + 30 + u16(header + 26) + u16(header + 28);
    const name = String.fromCharCode(...bytes.subarray(at + 46, nameEnd));
    entries.set(name.replace(/\\/g, '/').replace(/^\//, '').toLowerCase(), {
      packed: bytes.subarray(start, start + packedSize),
      isDeflated: u16(at + 10) !== 0,
      size,
      checksum: view.getInt32(at + 16, true),
    });
  }
  return entries;
};

/** Unpacks piece by piece, and throws unless the result is what the directory promised. */
export function* unpack({packed, isDeflated, size, checksum}: ZipEntry) {
  const pieces: Uint8Array[] = [];
  const inflate = new Inflate({raw: true, chunkSize: PIECE_BYTES});
  inflate.onData = piece => pieces.push(piece);
  let unpackedSize = 0;
  let unpackedChecksum = 0;
  for (let at = 0; at < packed.length && unpackedSize <= size && !inflate.err; at += PACKED_CHUNK) {
    const chunk = packed.subarray(at, at + PACKED_CHUNK);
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
