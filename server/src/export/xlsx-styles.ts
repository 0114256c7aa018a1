export interface Look {
  amountDecimals: number;
  rightToLeft?: boolean;
}

/** A cell names its style by its place here. Programs ignore the alignment of the first. */
export const STYLES = ['unused', 'heading', 'text', 'arabicText', 'day', 'time', 'amount', 'number'] as const;
export type Style = (typeof STYLES)[number];

const FORMAT_ID = { day: 164, time: 165, amount: 166 };
const BOLD = 1;

const reading = (rightToLeft?: boolean): string => `readingOrder="${rightToLeft ? 2 : 1}"`;
const cellFormat = (alignment: string, formatId = 0, fontId = 0): string =>
  `<xf numFmtId="${formatId}" fontId="${fontId}" applyNumberFormat="1" applyFont="1" applyAlignment="1"><alignment ${alignment}/></xf>`;

/** The inside of a workbook's `styleSheet`. */
export function stylesXml({ amountDecimals, rightToLeft }: Look): string {
  const font = '<sz val="11"/><name val="Calibri"/>';
  const centred = 'horizontal="center"';
  // Left to itself, text takes the side of its own script, and a column of mixed names is ragged.
  const atStart = `horizontal="${rightToLeft ? 'right' : 'left'}" indent="1"`;
  const formats: Record<Style, string> = {
    unused: cellFormat(''),
    heading: cellFormat(`${centred} ${reading(rightToLeft)}`, 0, BOLD),
    text: cellFormat(`${atStart} ${reading(false)}`),
    arabicText: cellFormat(`${atStart} ${reading(true)}`),
    day: cellFormat(centred, FORMAT_ID.day),
    time: cellFormat(centred, FORMAT_ID.time),
    amount: cellFormat('horizontal="right" indent="1"', FORMAT_ID.amount),
    number: cellFormat(centred),
  };
  return `<numFmts count="3"><numFmt numFmtId="${FORMAT_ID.day}" formatCode="yyyy-mm-dd"/>
    <numFmt numFmtId="${FORMAT_ID.time}" formatCode="yyyy-mm-dd hh:mm"/>
    <numFmt numFmtId="${FORMAT_ID.amount}" formatCode="#,##${(0).toFixed(amountDecimals)}"/></numFmts>
    <fonts count="2"><font>${font}</font><font><b/>${font}</font></fonts>
    <fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
    <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
    <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
    <cellXfs count="${STYLES.length}">${STYLES.map((style) => formats[style]).join('')}</cellXfs>`;
}
