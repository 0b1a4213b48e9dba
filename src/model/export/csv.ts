import Papa from 'papaparse';

const RUNS_AS_FORMULA = /^\s*[=+\-@]|^[\t\r]/;
const PLAIN_NUMBER = /^[+-]?\d+(\.\d+)?$/;

/** For what users or devices wrote, which must stay text in a spreadsheet. */
export const textCell = (text: string | null | undefined) =>
  text && RUNS_AS_FORMULA.test(text) && !PLAIN_NUMBER.test(text)
    ? `'${text}`
    : (text ?? '');

export const degreesCell = (degrees: number | null) =>
  degrees === null ? '' : degrees.toFixed(8);

export const metresCell = (metres: number | null) =>
  metres === null ? '' : Math.round(metres * 1000) / 1000;

export const csvLines = (
  rows: (string | number | null)[][],
  separator: string,
) => Papa.unparse(rows, {delimiter: separator, newline: '\n'}) + '\n';
