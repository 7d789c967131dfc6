import {today} from '../../models/day';
import {PARTY_KINDS, type Party, type PartyKind, type Preferences} from '../../models/entities';
import type {PrefsRepo} from '../../models/repositories';
import type {Database} from './driver';

export const createPrefsRepo = (db: Database): PrefsRepo => ({
  load: () =>
    db.read(async sql => {
      const [saved] = await sql<
        Pick<Preferences, 'date' | 'dateChosenAt'> & {usesNumberPad: number}
      >('SELECT lastDate AS date, dateChosenAt, usesNumberPad FROM Preferences');
      const parties = await sql<Party & {kind: PartyKind}>(
        `SELECT Party.id, kind, name FROM Preferences
         JOIN Party ON Party.id IN (lastRouteId, lastDriverId, lastCaptainId, lastUnitId)`,
      );
      return {
        date: saved?.date ?? today(),
        dateChosenAt: saved?.dateChosenAt ?? null,
        usesNumberPad: !!saved?.usesNumberPad,
        ...Object.fromEntries(parties.map(({kind, id, name}) => [kind, {id, name}])),
      };
    }),

  save: preferences =>
    db.write(async sql => {
      await sql(
        `REPLACE INTO Preferences
           (id, lastRouteId, lastDriverId, lastCaptainId, lastUnitId, lastDate, dateChosenAt,
            usesNumberPad)
         VALUES (1, ?, ?, ?, ?, ?, ?, ?)`,
        [
          ...PARTY_KINDS.map(kind => preferences[kind]?.id ?? null),
          preferences.date,
          preferences.dateChosenAt,
          Number(preferences.usesNumberPad),
        ],
      );
    }),
});
