export const rowNotes = {
  rowNote: {
    'total-row': 'A total row, not a log.',
    'summary-row': 'A summary, a price or a page number, not a log.',
    'heading-row': 'A header or a title, not a log.',
    'text-row': 'A heading or a note, not a log.',
    uncalculated: 'A formula has no result. Open the file in a spreadsheet and save it again.',
    'log-unlike-others': 'This log number is unlike the others. Check that it is a log.',
    'column-numbers': 'Numbers the columns, not a log.',
    'extra-cells':
      'More cells than the header. Put a value with a comma in quotes, or save as XLSX.',
    'log-missing': 'No log number in this row.',
    'log-too-long': 'The log number is over 100 characters.',
    'log-garbled':
      'The log number has an unreadable character. Save the file as CSV UTF-8 or XLSX.',
    'log-changed':
      'The spreadsheet has changed this log number. Format the column as text and type it again.',
    'volume-missing': 'No volume in this row.',
    'volume-unreadable': 'The volume is not a number of 0 or more, such as 1.25 or 1,25.',
    'volume-too-large': 'The volume is over 1,000,000 m³.',
    'date-missing': 'No date in this row.',
    'date-unreadable': 'The date cannot be read. Write it as year-month-day, such as 2027-01-31.',
    'date-ambiguous':
      'A spreadsheet has rewritten the date, so day and month cannot be told apart. Use the original export.',
    'name-missing': 'A name is missing. An entry needs a route, driver, captain and unit.',
    'name-too-long': 'A name is over 60 characters.',
    'name-garbled': 'A name has an unreadable character. Save the file as CSV UTF-8 or XLSX.',
    'name-changed': 'A spreadsheet has turned a name into a date. Use the original export.',
    'volume-zero': 'The volume is 0.',
    'volume-large': 'The volume is over 100 m³. Check its decimal point.',
    'log-without-digit': 'Unlike the others, this log number has no digit. Check that it is a log.',
    'species-garbled':
      'The species has an unreadable character, so it is left out. Save the file as CSV UTF-8 or XLSX.',
    'length-unreadable': 'The length is not a number, so it is left out.',
    'diameter-unreadable': 'The diameter is not a number, so it is left out.',
    'may-hide-rows':
      'Quotation marks (") join several lines here. Check that no log is hidden in them.',
    'carried-row': 'A sum carried between pages, not a log.',
    outside: 'Looks like a log, but stands outside the table.',
    'struck-out': 'Its number is struck through.',
    'log-zero': 'The log number is 0. Check that it is not missing.',
    'log-like-date': 'This log number looks like a date. A spreadsheet may have changed it.',
    'log-like-total': 'Its volume is the sum of the logs beside it. Check that it is no total.',
  },
};
