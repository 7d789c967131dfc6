export const failures = {
  failure: {
    'cannot-open': 'The stored data could not be opened',
    'cannot-open-hint': 'Nothing was deleted. Try again, or restart the app.',
    'newer-than-app': 'The stored data is from a newer version',
    'newer-than-app-hint':
      'Nothing was deleted. Install the latest version of the app over this one.',
    'open-elsewhere': 'The app is open in another tab',
    'open-elsewhere-hint': 'Close the other tab, then try again.',
    'storage-full': 'The storage is full',
    'storage-full-hint': 'Nothing was deleted. Free some storage and try again.',
    damaged: 'The stored data is damaged',
    'damaged-hint': 'The app has stopped recording, so that nothing more is lost or miscounted.',
    unexpected: 'Something went wrong',
    'unexpected-hint': 'Everything that was confirmed is still saved.',
    details: 'Details',
    read: 'Could not read the stored data.',
    checking: 'Checking the stored data…',
  },
  rescue: {
    readable_one: '{{count}} load entry can still be read.',
    readable_other: '{{count}} load entries can still be read.',
    none: 'No load entry can be read.',
    incomplete: 'A volume or a name is lost in {{count}} of them.',
    compare: 'Some may be missing, so compare them with your last recap.',
    saveEntries: 'Save the entries',
    saveFile: 'Save a copy of the file',
    fileHint: 'A technician may get more out of the file itself.',
    fresh: 'Start afresh',
    freshHint:
      'Once you have saved what you can, start afresh. Then import the list, and after it the saved entries.',
    freshBody:
      'This deletes the stored data with all its logs, load entries and names. Only what you have saved is kept. It cannot be undone.',
    readableOf: '{{count, number}} of {{all, number}} load entries can still be read.',
  },
  writeError: {
    'already-loaded': 'Log {{logNumber}} already loaded on {{date}}, {{unit}}',
    'log-not-found': 'Log not found',
    'entry-not-found': 'This entry has already been deleted.',
    'no-logs': 'This list has no valid row, so nothing is imported or deleted.',
    'name-invalid': 'A name needs 1 to 60 characters.',
    'name-taken': 'That name is already in this list.',
    'party-in-use':
      'This name cannot be deleted because it is used by load entries. You can rename it instead.',
    'disk-full': 'Not saved: the storage is full. Free some space and try again.',
    failed: 'Could not save. Nothing was changed, so try again.',
  },
};
