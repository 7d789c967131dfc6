import {PARTY_KINDS} from '../../models/entities';
import {checkRows} from '../../models/log-list/check-rows';
import {planImport, toBatch} from '../../models/log-list/import-plan';
import {toLogList} from '../../models/log-list/log-list';
import {suggestMapping} from '../../models/log-list/mapping';
import {checkExport, findExportColumns} from '../../models/own-export/check-export';
import {planExport} from '../../models/own-export/plan-export';
import {EXPORT_COLUMNS} from '../../models/recap-files';
import {formatVolume} from '../../models/volume';
import {seededDice} from '../../scripts/support/invented-list';
import {faultOf, openDatabase} from '../support/database';
import {createLedger} from '../support/ledger';

const OPERATIONS_PER_SEED = 2500;
const NAMES = ['Budi', 'BUDI', 'Émile', 'émile', "O'Neil"];
const DATES = ['2027-01-05', '2027-01-06'];
const WEIGHTS = {
  add: 50,
  edit: 12,
  undo: 6,
  remove: 6,
  importAdd: 12,
  rename: 6,
  removeParty: 5,
  importReplace: 2,
  updateVolumes: 4,
  takeBack: 3,
  bringBack: 4,
};

const listOf = table =>
  toLogList({merges: [], separator: null, rows: table.map((cells, i) => ({number: i + 1, cells}))});

const shown = ({count, volume}) => `${count} ${volume} ${formatVolume(volume)}`;

test.each([1, 2, 3, 4])(
  '2,500 random operations agree with a BigInt ledger (seed %d)',
  async seed => {
    const {random, oneOf} = seededDice(seed);
    const below = limit => Math.floor(random() * limit);
    const someLog = () => `L-${below(60)}`;
    const {logs, parties, sqlite} = await openDatabase();
    const ledger = createLedger();
    const outcomes = new Set();
    let session;
    let fileCount = 0;

    /** The database refuses exactly when the ledger does, and for the same reason. */
    const agree = async (write, expected) => {
      expect((await faultOf(write))?.code).toBe(expected);
      outcomes.add(expected);
      return expected === undefined;
    };

    const sessionOf = async (date, names) => {
      const picked = {date};
      for (const [i, kind] of PARTY_KINDS.entries()) {
        picked[kind] = await parties.findOrCreate(kind, names[i]);
        ledger.names.set(
          picked[kind].id,
          ledger.names.get(picked[kind].id) ?? {kind, name: picked[kind].name},
        );
      }
      return picked;
    };
    const someSession = () =>
      sessionOf(
        oneOf(DATES),
        PARTY_KINDS.map(() => oneOf(NAMES)),
      );

    /** A list's cells, and the volumes that they stand for. */
    const someRows = () => {
      // Five decimals, mostly ending on the half that rounding gets wrong.
      const rows = Array.from({length: below(25)}, () => [
        someLog(),
        BigInt(below(9000) * 100 + oneOf([0, 5, 500, 495, 94])),
      ]);
      return {
        fileName: `list-${++fileCount}`,
        volumes: rows.map(([logNumber, n]) => [logNumber, (n + 5n) / 10n]),
        cells: rows.map(([logNumber, n]) => [
          logNumber,
          `${n / 100_000n},${String(n % 100_000n).padStart(5, '0')}`,
        ]),
      };
    };

    const planOf = async (cells, mode) => {
      const list = listOf([['Tag', 'Vol'], ...cells]);
      return planImport(await checkRows(list, suggestMapping(list)), mode, logs);
    };

    const importRows = async mode => {
      const {fileName, volumes, cells} = someRows();
      const batch = toBatch(await planOf(cells, mode), fileName);
      await agree(logs.importLogs(batch), ledger.importLogs(volumes, mode, fileName));
    };

    const unitTotals = () =>
      [...new Set(ledger.entries.map(({unit}) => unit.id))].map(id => [
        id,
        Number(ledger.figures(({unit}) => unit.id === id).split(' ')[1]),
      ]);

    const updateVolumes = async () => {
      const {volumes, cells} = someRows();
      const {otherVolumes} = await planOf(cells, 'add');
      const totals = Object.fromEntries(unitTotals());
      for (const {unit, before, after} of await logs.unitChanges(otherVolumes)) {
        expect(before).toBe(totals[unit.id]);
        totals[unit.id] = after;
      }
      await agree(logs.updateVolumes(otherVolumes), ledger.updateVolumes(volumes));
      expect(Object.fromEntries(unitTotals())).toEqual(totals);
    };

    const takeBack = async () => {
      const earlier = await logs.earlierImports();
      expect(
        Object.fromEntries(
          earlier.map(file => [file.fileName, {...file.logs, loaded: file.loaded.count}]),
        ),
      ).toEqual(ledger.files());
      const file = oneOf(earlier);
      await agree(logs.takeBack(file?.id ?? 'gone'), ledger.takeBack(file?.fileName));
    };

    /** Another phone's export, whose logs and names are partly new here. */
    const bringBack = async () => {
      const {fileName, volumes, cells} = someRows();
      const mode = below(8) === 0 ? 'replace' : 'add';
      const sessions = cells.map(() => [oneOf(DATES), ...PARTY_KINDS.map(() => oneOf(NAMES))]);
      const list = listOf([EXPORT_COLUMNS, ...cells.map((row, i) => [...row, ...sessions[i]])]);
      const plan = await planExport(await checkExport(list, findExportColumns(list)), mode, logs);
      await agree(
        logs.importLogs(toBatch(plan, fileName)),
        ledger.importLogs(volumes, mode, fileName),
      );

      const ids = new Map(sqlite.db.selectArrays('SELECT logNumber, id FROM LoadEntry'));
      const brought = [];
      for (const [i, [logNumber]] of volumes.entries()) {
        if (
          volumes.findIndex(([other]) => other === logNumber) === i &&
          !ledger.refusal(logNumber)
        ) {
          const [date, ...names] = sessions[i];
          brought.push({...(await sessionOf(date, names)), logNumber, id: ids.get(logNumber)});
        }
      }
      const order = plan.entries.added.map(({logNumber}) => logNumber);
      ledger.entries.push(
        ...brought.sort((a, b) => order.indexOf(a.logNumber) - order.indexOf(b.logNumber)),
      );
    };

    const removeEntry = async (entry, id = entry?.id ?? 'gone') => {
      await agree(logs.deleteEntry(id), entry ? undefined : 'entry-not-found');
      ledger.entries = ledger.entries.filter(other => other !== entry);
    };

    const operations = {
      ...{updateVolumes, takeBack, bringBack},
      importAdd: () => importRows('add'),
      importReplace: () => importRows('replace'),
      async add() {
        const logNumber = someLog();
        const adding = logs.addEntry(` ${logNumber.toLowerCase()} `, session);
        if (await agree(adding, ledger.refusal(logNumber))) {
          const {entry, figures} = await adding;
          ledger.entries.push({...session, logNumber, id: entry.id});
          expect(figures).toEqual(await logs.sessionFigures(session));
        }
      },
      undo: async () =>
        removeEntry(ledger.entries.at(-1), (await logs.listEntries({}, {limit: 1}))[0]?.id),
      remove: () => removeEntry(oneOf(ledger.entries)),
      async edit() {
        const entry = oneOf(ledger.entries);
        const logNumber = oneOf([entry?.logNumber ?? '', someLog()]);
        const moved = await someSession();
        const editing = logs.editEntry(entry?.id ?? 'gone', {logNumber, session: moved, note: ''});
        if (await agree(editing, entry ? ledger.refusal(logNumber, entry) : 'entry-not-found')) {
          Object.assign(entry, moved, {logNumber});
        }
      },
      rename(id = oneOf([...ledger.names.keys()]), name = oneOf(NAMES)) {
        return agree(parties.rename(id, name), ledger.rename(id, name));
      },
      removeParty: (id = oneOf([...ledger.names.keys()])) =>
        agree(parties.remove(id), ledger.removeParty(id)),
    };
    const bag = Object.entries(WEIGHTS).flatMap(([name, weight]) =>
      Array(weight).fill(operations[name]),
    );

    const compare = async () => {
      const overview = await logs.overview();
      const figures = await logs.sessionFigures(session);
      const groupBy = oneOf(PARTY_KINDS);
      const from = oneOf([undefined, ...DATES]);
      const recap = await logs.recap(groupBy, {from});
      const inRange = entry => entry.date >= (from ?? '');
      const groupIds = new Set(ledger.entries.filter(inRange).map(entry => entry[groupBy].id));

      expect({
        entries: sqlite.db.selectValues(
          'SELECT m.logNumber FROM LoadEntry JOIN MasterLog m ON m.id = masterLogId ORDER BY position',
        ),
        home: [overview.logCount, shown(overview.loaded)],
        session: [shown(figures.session), shown(figures.unit)],
        groups: recap.groups.map(group => `${group.party.name} ${shown(group)}`).sort(),
        grandTotal: shown(recap.total),
      }).toEqual({
        entries: [...new Set(ledger.entries.map(entry => entry.logNumber))],
        home: [ledger.logs.size, ledger.figures()],
        session: [
          ledger.figures(
            entry =>
              entry.date === session.date &&
              PARTY_KINDS.every(kind => entry[kind].id === session[kind].id),
          ),
          ledger.figures(entry => entry.unit.id === session.unit.id),
        ],
        groups: [...groupIds]
          .map(
            id =>
              `${ledger.names.get(id).name} ${ledger.figures(entry => inRange(entry) && entry[groupBy].id === id)}`,
          )
          .sort(),
        grandTotal: ledger.figures(inRange),
      });
    };

    for (let step = 0; step < OPERATIONS_PER_SEED; step++) {
      if (
        !session ||
        below(10) === 0 ||
        !PARTY_KINDS.every(kind => ledger.names.has(session[kind].id))
      ) {
        session = await someSession();
      }
      await oneOf(bag)();
      await compare();
    }
    expect([...outcomes]).toEqual(
      expect.arrayContaining([
        undefined,
        'already-loaded',
        'log-not-found',
        'name-taken',
        'party-in-use',
      ]),
    );
  },
);
