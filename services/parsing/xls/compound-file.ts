const HEADER_FAT_SECTORS = 109;
const MINI_SECTOR = 64;
const MINI_STREAM_BELOW = 4096;
const ENTRY_SIZE = 128;

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** Joins a chain of sectors. `table` gives each one's successor, and a negative one ends it. */
const readChain = (source: Uint8Array, size: number, table: DataView, start: number) => {
  const sectors: number[] = [];
  for (let sector = start; sector >= 0; sector = table.getInt32(sector * 4, true)) {
    if (Math.max(sector, sectors.push(sector) - 1) * size >= source.length) {
      throw new Error('Sector chain loops or leaves the file');
    }
  }
  return joinSectors(source, size, sectors);
};

const joinSectors = (source: Uint8Array, size: number, sectors: number[]) => {
  const joined = new Uint8Array(sectors.length * size);
  sectors.forEach((sector, index) =>
    joined.set(source.subarray(sector * size, (sector + 1) * size), index * size),
  );
  return joined;
};

/**
 * The top-level streams of an XLS container, by lower-case name. SheetJS can open one too, but
 * follows a damaged sector chain until the memory runs out. A bad offset throws a RangeError.
 */
export const openCompoundFile = (bytes: Uint8Array) => {
  const file = viewOf(bytes);
  const int = (at: number) => file.getInt32(at, true);
  const size = file.getUint16(30, true) === 12 ? 4096 : 512;
  const body = bytes.subarray(size);

  const fatSectors = Array.from({length: HEADER_FAT_SECTORS}, (_, index) => int(76 + index * 4));
  for (
    let more = int(68);
    more >= 0 && fatSectors.length < body.length / size;
    more = int((more + 2) * size - 4)
  ) {
    for (let at = 0; at < size - 4; at += 4) {
      fatSectors.push(int((more + 1) * size + at));
    }
  }
  const fat = viewOf(
    joinSectors(
      body,
      size,
      fatSectors.filter(sector => sector >= 0),
    ),
  );
  const chain = (start: number) => readChain(body, size, fat, start);

  const directory = viewOf(chain(int(48)));
  const field = (entry: number, offset: number) =>
    directory.getInt32(entry * ENTRY_SIZE + offset, true);
  const read = (entry: number) => {
    const [start, length] = [field(entry, 116), field(entry, 120)];
    const stream =
      length < MINI_STREAM_BELOW
        ? readChain(chain(field(0, 116)), MINI_SECTOR, viewOf(chain(int(60))), start)
        : chain(start);
    return stream.subarray(0, length);
  };

  // The root's children are a tree of left and right siblings. A Set visits each of them once.
  const streams = new Map<string, () => Uint8Array>();
  const children = new Set([field(0, 76)]);
  for (const entry of children) {
    if (entry > 0) {
      const codes = Array.from({length: 32}, (_, index) =>
        directory.getUint16(entry * ENTRY_SIZE + index * 2, true),
      );
      const [name = ''] = String.fromCharCode(...codes).split('\0');
      streams.set(name.toLowerCase(), () => read(entry));
      children.add(field(entry, 68)).add(field(entry, 72));
    }
  }
  return streams;
};
