import {PARTY_KINDS} from '../../models/entities';
import {toImport} from '../../models/import/batches';
import {createPlanner} from '../../models/import/planner';
import {toLogList} from '../../models/log-list/log-list';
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
};

const listOf = table =>
  toLogList({separator: null, rows: table.map((cells, i) => ({number: i + 1, cells}))});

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
        volumes: rows.map(([logNumber, n]) => [logNumber, (n + 5n) / 10n]),
        cells: rows.map(([logNumber, n]) => [
          logNumber,
          `${n / 100_000n},${String(n % 100_000n).padStart(5, '0')}`,
        ]),
      };
    };

    const importRows = async mode => {
      const {volumes, cells} = someRows();
      const {plan} = await createPlanner(listOf([['Tag', 'Vol'], ...cells])).plan(logs, {mode});
      await agree(
        logs.importLogs(toImport(plan, {fileName: 'list'})),
        ledger.importLogs(volumes, mode),
      );
    };

    const removeEntry = async (entry, id = entry?.id ?? 'gone') => {
      await agree(logs.deleteEntry(id), entry ? undefined : 'entry-not-found');
      ledger.entries = ledger.entries.filter(other => other !== entry);
    };

    const operations = {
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
