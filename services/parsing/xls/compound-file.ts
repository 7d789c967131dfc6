// The offsets of the fields in the file's header and in each entry of its directory.
const HEADER = {sectorShift: 30, directory: 48, miniFat: 60, moreFatSectors: 68, fatSectors: 76};
const ENTRY = {leftSibling: 68, rightSibling: 72, child: 76, start: 116, size: 120, length: 128};

const ROOT_ENTRY = 0;
const NAME_CHARACTERS = 32;
const HEADER_FAT_SECTORS = 109;
const SECTOR_ID_BYTES = 4;
const LARGE_SECTOR_SHIFT = 12;
const MINI_SECTOR = 64;
const MINI_STREAM_BELOW = 4096;

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

const joinSectors = (source: Uint8Array, size: number, sectors: number[]) => {
  const joined = new Uint8Array(sectors.length * size);
  // Sectors mostly follow each other, so each run of them is one copy.
  for (let from = 0, to = 1; from < sectors.length; from = to++) {
    const first = sectors[from] ?? 0;
    while (sectors[to] === first + to - from) {
      to++;
    }
    joined.set(source.subarray(first * size, (first + to - from) * size), from * size);
  }
  return joined;
};

/** Joins a chain of sectors. `table` gives each one's successor, and a negative one ends it. */
const readChain = (source: Uint8Array, size: number, table: DataView, start: number) => {
  const sectors: number[] = [];
  for (let sector = start; sector >= 0; sector = table.getInt32(sector * SECTOR_ID_BYTES, true)) {
    if (Math.max(sector, sectors.push(sector) - 1) * size >= source.length) {
      throw new Error('Sector chain loops or leaves the file');
    }
  }
  return joinSectors(source, size, sectors);
};

/** The table of successors. The header lists its first sectors, and a chain of lists the rest. */
const readFat = (file: DataView, body: Uint8Array, size: number) => {
  const idsAt = (start: number, count: number) =>
    Array.from({length: count}, (_, index) => file.getInt32(start + index * SECTOR_ID_BYTES, true));
  const sectors = idsAt(HEADER.fatSectors, HEADER_FAT_SECTORS);
  let list = file.getInt32(HEADER.moreFatSectors, true);
  while (list >= 0 && sectors.length < body.length / size) {
    sectors.push(...idsAt((list + 1) * size, size / SECTOR_ID_BYTES));
    list = sectors.pop() ?? -1;
  }
  const used = sectors.filter(sector => sector >= 0);
  return viewOf(joinSectors(body, size, used));
};

/** The top-level streams of an XLS container, by lower-case name. A bad offset throws a RangeError. */
export const openCompoundFile = (bytes: Uint8Array) => {
  const file = viewOf(bytes);
  const size = file.getUint16(HEADER.sectorShift, true) === LARGE_SECTOR_SHIFT ? 4096 : 512;
  const body = bytes.subarray(size);
  const fat = readFat(file, body, size);
  const chain = (start: number) => readChain(body, size, fat, start);
  const chainInHeader = (offset: number) => viewOf(chain(file.getInt32(offset, true)));

  const directory = chainInHeader(HEADER.directory);
  const field = (entry: number, offset: number) =>
    directory.getInt32(entry * ENTRY.length + offset, true);
  const nameOf = (entry: number) => {
    const codes = Array.from({length: NAME_CHARACTERS}, (_, index) =>
      directory.getUint16(entry * ENTRY.length + index * 2, true),
    );
    return String.fromCharCode(...codes).split('\0')[0] ?? '';
  };
  const miniChain = (start: number) => {
    const miniStream = chain(field(ROOT_ENTRY, ENTRY.start));
    return readChain(miniStream, MINI_SECTOR, chainInHeader(HEADER.miniFat), start);
  };
  const read = (entry: number) => {
    const [start, length] = [field(entry, ENTRY.start), field(entry, ENTRY.size)];
    return (length < MINI_STREAM_BELOW ? miniChain : chain)(start).subarray(0, length);
  };

  // The root's children are a tree of left and right siblings. A Set visits each of them once.
  const streams = new Map<string, () => Uint8Array>();
  const children = new Set([field(ROOT_ENTRY, ENTRY.child)]);
  for (const entry of children) {
    if (entry > ROOT_ENTRY) {
      streams.set(nameOf(entry).toLowerCase(), () => read(entry));
      children.add(field(entry, ENTRY.leftSibling)).add(field(entry, ENTRY.rightSibling));
    }
  }
  return streams;
};
