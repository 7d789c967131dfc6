import type {Party} from '../../models/entities';
import type {ImportRepo, NewVolume, UnitChange} from '../../models/repositories';
import type {Volume} from '../../models/volume';
import type {Database} from './driver';
import {inPieces} from './in-pieces';
import {readTotals} from './totals';

const toPairs = (volumes: NewVolume[]) =>
  JSON.stringify(volumes.map(({logNumber, volume}) => [logNumber, volume]));

const UNIT_DIFFERENCES = `
  SELECT unit.id, unit.name, SUM((value ->> 1) - m.volumeTenThousandths) AS difference
  FROM json_each(?) CROSS JOIN MasterLog m ON m.logNumber = value ->> 0
  CROSS JOIN LoadEntry e ON e.masterLogId = m.id CROSS JOIN Party unit ON unit.id = e.unitId
  GROUP BY unit.id`;

const UPDATE_VOLUMES = `
  UPDATE MasterLog SET volumeTenThousandths = value ->> 1
  FROM json_each(?) WHERE logNumber = value ->> 0`;

// The rowid is the order of importing, which a changed clock cannot upset.
const EARLIER_IMPORTS = `
  SELECT b.id, fileName, at, count, volume, loadedCount, loadedVolume,
    EXISTS (SELECT 1 FROM ImportBatch WHERE rowid > b.rowid AND skipped > 0) AS mayShareLogs
  FROM (
    SELECT importBatchId, COUNT(*) AS count, SUM(volumeTenThousandths) AS volume,
      SUM(isLoaded) AS loadedCount, SUM(isLoaded * volumeTenThousandths) AS loadedVolume
    FROM MasterLog GROUP BY importBatchId
  ) JOIN ImportBatch b ON b.id = importBatchId
  ORDER BY b.rowid DESC`;

type ImportRow = Record<'id' | 'fileName' | 'at', string> &
  Record<'count' | 'volume' | 'loadedCount' | 'loadedVolume' | 'mayShareLogs', number>;

type Methods = Pick<ImportRepo, 'unitChanges' | 'updateVolumes' | 'earlierImports' | 'takeBack'>;

/** Ways to mend the list that keep every load entry. */
export const correctionMethods = (db: Database): Methods => ({
  unitChanges: volumes =>
    db.read(async sql => {
      const changes = new Map<string, UnitChange>();
      await inPieces(volumes, async piece => {
        const rows = await sql<Party & {difference: Volume}>(UNIT_DIFFERENCES, [toPairs(piece)]);
        for (const {difference, ...unit} of rows) {
          const known = changes.get(unit.id);
          const before = known?.before ?? (await readTotals(sql, {unit})).volume;
          changes.set(unit.id, {unit, before, after: (known?.after ?? before) + difference});
        }
      });
      return [...changes.values()];
    }),

  updateVolumes: volumes =>
    db.write(sql => inPieces(volumes, piece => sql(UPDATE_VOLUMES, [toPairs(piece)]))),

  earlierImports: () =>
    db.read(async sql =>
      (await sql<ImportRow>(EARLIER_IMPORTS)).map(row => ({
        id: row.id,
        fileName: row.fileName,
        at: row.at,
        logs: {count: row.count, volume: row.volume},
        loaded: {count: row.loadedCount, volume: row.loadedVolume},
        mayShareLogs: !!row.mayShareLogs,
      })),
    ),

  takeBack: importId =>
    db.write(async sql => {
      await sql('DELETE FROM MasterLog WHERE importBatchId = ? AND isLoaded = 0', [importId]);
    }),
});
