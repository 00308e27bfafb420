export const imports = {
  notSpreadsheet:
    'This is not a spreadsheet. Choose a CSV or Excel (.xlsx) file.',
  pdf: 'This is a PDF. Choose the spreadsheet that it was made from, as CSV or Excel (.xlsx).',
  oldExcel:
    'This is an old Office file, such as .xls. Open it and save it as an Excel Workbook (.xlsx).',
  locked:
    'This workbook is protected by a password. Save a copy without the password.',
  notWorkbook:
    'This file is damaged, or is not an Excel workbook. Open it and save it as .xlsx or CSV.',
  unpacksTooLarge:
    'This file is too large once it is opened. Copy only the list into a new workbook.',
  tooManyRows:
    'This file has more than {{max}} rows. Split it into smaller files.',
  tooManyColumns:
    'This file has more than {{max}} columns. Remove those that are not needed.',
  noRows: 'This file has no rows under its headings.',
  openQuote: 'A quotation mark in row {{row}} is not closed properly.',
  chooseSheet: 'This workbook has several sheets. Choose the one to import.',
  unknownField: 'This list has no field named "{{name}}".',
  noColumn: 'This is needed, and no column is matched to it.',
  extraCells:
    'This row has more cells than there are headings. Put quotation marks around any value that holds a comma.',
  twoValues:
    'Two columns are matched to this, and they differ. Leave one of them out.',
  repeated: 'Row {{row}} has the same one. Remove or correct one of the two.',
  notUtf8:
    'Some letters were lost when this file was saved. Save the original as .xlsx or "CSV UTF-8".',
  formulaError: 'The spreadsheet shows an error here. Type the value itself.',
  ruinedNumber:
    'A spreadsheet has rounded this number to scientific notation, and its last digits are lost. Format the column as Text in Excel and type the number again.',
  turnedIntoDate:
    'A spreadsheet has turned this into a date. Format the column as Text and type it again.',
  zerosRestored:
    'Read as {{padded}}, since a spreadsheet drops zeros from the front. Check it against the card.',
  digitsMissing:
    'A MyKad number has 12 digits, and this has fewer. Check it against the card.',
  myKadDiffers: 'The MyKad number says: {{value}}. Check both.',
  notDate: 'This is not a date. Write the day first, as in 15/04/1941.',
  monthFirst:
    'The month seems to come first here. Write the day first, or as {{day}}.',
  ambiguousDate:
    'This could be {{one}} or {{other}}, as the file seems to mix up days and months. Write the year first, as in 1941-04-15, in a column formatted as Text.',
  readMonthFirst:
    'Read as {{day}}, because the other dates in this file put the month first.',
  noCentury: 'The year has only two digits. Read as {{day}}.',
  ambiguousNumber:
    'This could be {{one}} or {{other}}. Write it without a mark between the thousands.',
  notChoice: 'Use one of these: {{options}}.',
  hasLeft:
    'This row has a date or a reason for leaving. Make the status Inactive, or clear those.',
  blankSo: 'This is blank, so it is taken as: {{value}}.',
  total: 'This row looks like a total, so it is left out.',
  note: 'This row looks like a heading or a note, so it is left out. It does not apply to the rows under it.',
  oneCell:
    'Only one cell of this row is filled. Fill in the rest or, if it is a note or a heading, delete it.',
  differs:
    '{{name}} is already in Santun with something else here. That record stays as it is.',
  nothingImported: 'Nothing was imported, because the file has errors.',
  notRecord:
    'This row has neither a name nor a number. If it is a note or a heading, delete it.',
  notMoney: 'Enter an amount in ringgit, such as RM 1,250.00.',
  leftToday: 'With no date of leaving, today is recorded.',
  headings: {
    name: 'Name',
    ic_no: 'IC or passport number',
    dob: 'Date of birth',
    gender: 'Gender',
    ward: 'Ward',
    floor: 'Floor',
    room: 'Room',
    status: 'Status',
    care_status: 'Care status',
    allergies: 'Allergies',
    diagnoses: 'Diagnoses',
    emergency_contact: 'Emergency contact',
    address: 'Home address',
    admitted_on: 'Admission date',
    left_reason: 'Reason for leaving',
    left_at: 'Date of leaving',
    sku: 'SKU',
    category: 'Category',
    unit: 'Unit',
    qty: 'Quantity',
    reorder_level: 'Reorder level',
    unit_cost: 'Cost (RM)',
    unit_price: 'Price (RM)',
    discontinued: 'Discontinued',
  },
  answers: { true: 'Yes', false: 'No' },
};
