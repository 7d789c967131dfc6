export const files = {
  fileError: {
    unreadable: 'Could not read file',
    password:
      'It is protected, even if Excel asks for no password. Ask for an unprotected copy, or save the sheet as CSV UTF-8.',
    'web-page': 'It was saved as a web page or web archive. Open it in Excel and save it as XLSX.',
    damaged: 'It is damaged or incomplete. Download it again, or ask for a new copy.',
    'not-a-list': 'It is not a CSV, XLS or XLSX list. Ask for it as XLSX or CSV UTF-8.',
    'no-access':
      'It is empty or could not be opened. If it is in a cloud drive, download it first.',
    'open-quote': 'Row {{row}} opens a quotation mark (") that never closes. Remove or close it.',
    'too-large': 'File is too large',
    size: 'The limit is 20 MB. Split the list into smaller files.',
    unpacked: 'The workbook unpacks to more than a phone can hold. Copy the list into a new one.',
    'too-many-rows': 'File has too many rows',
    rows: 'The limit is 50,000 rows. Split the list into smaller files.',
    'too-many-entries': 'Too many entries for one workbook',
    range: 'The limit is 10,000. Choose a shorter range of dates, or share one group.',
  },
};
