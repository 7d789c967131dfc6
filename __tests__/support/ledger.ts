const KINDS = ['route', 'driver', 'captain', 'unit'];

/** What the database should hold, in plain maps and BigInt. Each method returns a fault code or nothing. */
export const createLedger = () => {
  const logs = new Map();
  const names = new Map();
  const ledger = {
    logs,
    names,
    entries: [],

    importLogs(volumes, mode) {
      if (mode === 'replace') {
        if (volumes.length === 0) {
          return 'no-logs';
        }
        logs.clear();
        ledger.entries = [];
      }
      for (const [logNumber, volume] of volumes) {
        if (!logs.has(logNumber)) {
          logs.set(logNumber, volume);
        }
      }
    },

    refusal(logNumber, ownEntry) {
      if (!logs.has(logNumber)) {
        return 'log-not-found';
      }
      return ledger.entries.some(entry => entry !== ownEntry && entry.logNumber === logNumber)
        ? 'already-loaded'
        : undefined;
    },

    rename(id, name) {
      const {kind} = names.get(id);
      if (
        [...names].some(
          ([otherId, other]) =>
            otherId !== id &&
            other.kind === kind &&
            other.name.toLowerCase() === name.toLowerCase(),
        )
      ) {
        return 'name-taken';
      }
      names.set(id, {kind, name});
    },

    removeParty(id) {
      if (ledger.entries.some(entry => KINDS.some(kind => entry[kind].id === id))) {
        return 'party-in-use';
      }
      names.delete(id);
    },

    /** The count, the exact volume and the volume as shown. */
    figures(matches = () => true) {
      const entries = ledger.entries.filter(matches);
      const volume = entries.reduce((sum, {logNumber}) => sum + logs.get(logNumber), 0n);
      const hundredths = (volume + 50n) / 100n;
      return `${entries.length} ${volume} ${hundredths / 100n}.${String(hundredths % 100n).padStart(2, '0')}`;
    },
  };
  return ledger;
};
