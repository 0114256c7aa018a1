import { sum } from '@repair-shop/core';
import type { SlipContent } from './content';
import { MM_PER_POINT } from './document';
import type { SlipLine, SlipSection } from './facts';

export const ROLL = { widthMm: 80, marginMm: 4, points: 9 };

/** The measures that a slip's styles and its length on a roll both come from. */
export const SLIP = {
  leading: 1.45,
  scale: { shopName: 1.5, code: 2, strong: 1.1, small: 0.9 },
  gapMm: 2,
  columnGapMm: 3,
  logoMm: 16,
  signatureMm: 11,
  qrMm: 26,
};

const EM_MM = ROLL.points * MM_PER_POINT;
const TEXT_MM = ROLL.widthMm - 2 * ROLL.marginMm;
const RULE_MM = 0.3;
/** Room for two more lines than were foreseen. */
const SPARE_MM = 9;
const BOLD_WIDENING = 1.08;
/** Arial's widths in ems, rounded up. Any other letter, such as an emoji, counts as a little over a square. */
const LETTER_WIDTHS: [RegExp, number][] = [
  [/[\u2066-\u2069\u064B-\u0652]/, 0],
  [/[ .,:;'!()/·،fijlrtIاأإآ-]/, 0.3],
  [/[mwMW@%سشصض]/, 0.9],
  [/[A-Z]/, 0.72],
  [/[\u0021-\u024F]/, 0.56],
  [/[\u0600-\u06FF]/, 0.53],
];
const OTHER_WIDTH = 1.1;

function widthMm(text: string, scale: number): number {
  const ems = sum([...text], (letter) => LETTER_WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? OTHER_WIDTH);
  // Whatever is set larger is also bold.
  return ems * EM_MM * scale * (scale > 1 ? BOLD_WIDENING : 1);
}

function rowsOf(paragraph: string, scale: number, roomMm: number): number {
  let rows = 1;
  let usedMm = 0;
  for (const word of paragraph.split(' ')) {
    const wordMm = widthMm(word, scale);
    if (usedMm > 0 && usedMm + wordMm > roomMm) [rows, usedMm] = [rows + 1, 0];
    rows += Math.floor(wordMm / roomMm);
    usedMm += (wordMm % roomMm) + widthMm(' ', scale);
  }
  return rows;
}

function heightMm(text: string | null | undefined, scale = 1, roomMm = TEXT_MM): number {
  const rows = text ? sum(text.split('\n'), (paragraph) => rowsOf(paragraph, scale, roomMm)) : 0;
  return rows * SLIP.leading * EM_MM * scale;
}

function ruledMm(contentMm: number): number {
  return contentMm && contentMm + 2 * SLIP.gapMm + RULE_MM;
}

function sectionMm({ title, lines, isBill }: SlipSection): number {
  const lineMm = ({ label, value, strong }: SlipLine): number => {
    const scale = strong ? SLIP.scale.strong : 1;
    const [whole, wrapping] = isBill ? [value, label] : [label, value];
    return heightMm(wrapping || ' ', scale, TEXT_MM - SLIP.columnGapMm - widthMm(whole, scale));
  };
  return ruledMm(heightMm(title) + sum(lines, lineMm));
}

/** A roll is cut where the page ends, and a phone cannot measure a page before printing it, so its length is worked out. */
export function rollLengthMm(slip: SlipContent): number {
  const { scale } = SLIP;
  const header =
    (slip.logo ? SLIP.logoMm : 0) +
    heightMm(slip.shopName, scale.shopName) +
    sum([...slip.contacts, slip.title], (text) => heightMm(text)) +
    SLIP.gapMm +
    heightMm(slip.code, scale.code) +
    heightMm(slip.stamp, scale.strong);
  const body =
    sum(slip.sections, sectionMm) +
    ruledMm(heightMm(slip.warranty, scale.strong)) +
    ruledMm(heightMm(slip.terms, scale.small));
  const footer =
    SLIP.signatureMm + SLIP.gapMm + SLIP.qrMm + sum([' ', ...slip.closing], (text) => heightMm(text, scale.small));
  return Math.ceil(2 * ROLL.marginMm + header + body + footer + SPARE_MM);
}
