import type { Writable } from 'node:stream';
import { DAY_MS } from '@repair-shop/core';
import escapeXml from 'xml-escape';
import { STYLES, stylesXml, type Look, type Style } from './xlsx-styles';
import { writeZip, type ZipEntry } from './zip';

const HEAD = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const MEDIA = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
export const XLSX_CONTENT_TYPE = `${MEDIA}.sheet`;

const MOST_ROWS = 1_048_576;
const MOST_CELL_CHARACTERS = 32_767;
const DAY_ZERO = Date.UTC(1899, 11, 30);
// Characters that XML cannot hold, and text that would be read as the escape for one.
const NEEDS_ESCAPE = /[\0-\x08\x0B-\x1F\uFFFE\uFFFF]|_(?=x[\da-fA-F]{4}_)/g;
const STARTS_IN_ARABIC = /^\p{Script=Arabic}/u;
const COMPRESSION_LEVEL = 3;

function textCell(text: string, style: Style): string {
  const safe = text
    .slice(0, MOST_CELL_CHARACTERS)
    .replace(NEEDS_ESCAPE, (mark) => `_x${mark.charCodeAt(0).toString(16).padStart(4, '0')}_`);
  return ` s="${STYLES.indexOf(style)}" t="inlineStr"><is><t xml:space="preserve">${escapeXml(safe)}</t></is>`;
}
const numberCell = (value: number | string, style: Style): string => ` s="${STYLES.indexOf(style)}"><v>${value}</v>`;

/** Each gives a cell's XML, less its address. Text is typed as text, so nothing in it is run or read as a number. */
export const cell = {
  text: (text: string): string => textCell(text, STARTS_IN_ARABIC.test(text) ? 'arabicText' : 'text'),
  flag: (on: boolean): string => ` t="b"><v>${Number(on)}</v>`,
  number: (value: number): string => numberCell(value, 'number'),
  amount: (decimal: string): string => numberCell(decimal, 'amount'),
  day: (day: string): string => numberCell((Date.parse(day) - DAY_ZERO) / DAY_MS, 'day'),
  time: (wallClock: string): string => numberCell((Date.parse(`${wallClock}Z`) - DAY_ZERO) / DAY_MS, 'time'),
};

export interface Table {
  name: string;
  /** Widths are in characters. */
  columns: { heading: string; width: number }[];
  /** Batches of rows of cells. An empty cell is null. */
  rows: AsyncIterator<(string | null)[][]>;
}

interface Workbook extends Look {
  tables: Iterable<Table>;
  rowsPerSheet?: number;
}

const columnName = (index: number): string =>
  (index < 26 ? '' : columnName(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

/** The XML of each sheet of a table: one sheet, or more where the rows do not fit. Read each to its end. */
function* sheetsOf(
  { columns, rows }: Table,
  { rightToLeft = false, rowsPerSheet = MOST_ROWS }: Workbook,
): Generator<AsyncGenerator<string>> {
  const letters = columns.map((_, index) => columnName(index));
  const widths = columns.map(
    ({ width }, index) => `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  const rowXml = (cells: (string | null)[], number: number): string =>
    `<row r="${number}">${cells.map((xml, index) => (xml ? `<c r="${letters[index]}${number}"${xml}</c>` : '')).join('')}</row>`;
  let waiting: (string | null)[][] = [];

  async function* sheet(): AsyncGenerator<string> {
    yield `${HEAD}<worksheet ${MAIN}><sheetViews><sheetView rightToLeft="${Number(rightToLeft)}" workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
      <cols>${widths.join('')}</cols><sheetData>`;
    let written = 1;
    yield rowXml(
      columns.map(({ heading }) => textCell(heading, 'heading')),
      written,
    );
    for (;;) {
      if (waiting.length === 0) waiting = (await rows.next()).value ?? [];
      const batch = waiting.splice(0, rowsPerSheet - written);
      if (batch.length === 0) break;
      yield batch.map((cells) => rowXml(cells, ++written)).join('');
    }
    yield '</sheetData></worksheet>';
  }

  do yield sheet();
  while (waiting.length > 0);
}

function relationships(targets: [type: string, target: string][]): string {
  const links = targets.map(
    ([type, target], index) => `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links.join('')}</Relationships>`;
}

const sheetPath = (index: number): string => `worksheets/sheet${index + 1}.xml`;

function otherParts(sheetNames: string[], workbook: Workbook): Record<string, string> {
  const override = (part: string, type: string): string =>
    `<Override PartName="/xl/${part}" ContentType="${MEDIA}.${type}+xml"/>`;
  const sheets = sheetNames.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Default Extension="xml" ContentType="application/xml"/>
      ${override('workbook.xml', 'sheet.main')}${override('styles.xml', 'styles')}
      ${sheetNames.map((_, index) => override(sheetPath(index), 'worksheet')).join('')}</Types>`,
    '_rels/.rels': relationships([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relationships([
      ...sheetNames.map((_, index): [string, string] => ['worksheet', sheetPath(index)]),
      ['styles', 'styles.xml'],
    ]),
    'xl/styles.xml': `<styleSheet ${MAIN}>${stylesXml(workbook)}</styleSheet>`,
  };
}

function* partsOf(workbook: Workbook): Generator<ZipEntry> {
  const sheetNames: string[] = [];
  for (const table of workbook.tables) {
    let part = 0;
    for (const content of sheetsOf(table, workbook)) {
      yield { path: `xl/${sheetPath(sheetNames.length)}`, content };
      sheetNames.push(++part === 1 ? table.name : `${table.name} ${part}`);
    }
  }
  for (const [path, xml] of Object.entries(otherParts(sheetNames, workbook))) yield { path, content: [HEAD + xml] };
}

/** Streams a workbook, reading rows no faster than `out` takes them. */
export function writeXlsx(workbook: Workbook, out: Writable): Promise<void> {
  return writeZip(partsOf(workbook), COMPRESSION_LEVEL, out);
}
