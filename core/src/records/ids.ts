import { parse, v5 } from 'uuid';

// Part of the stored format: queued writes refer to ids that were derived with it.
const NAMESPACE = parse('6f1d3c52-8a47-4b0e-9c31-5d2e7a9b40f8');
// No I, L, O or U, which are misread on a receipt.
const REFERENCE_LETTERS = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** The same key and label give the same id on a device and on the server. */
export function derivedId(key: string, label: string): string {
  return v5(`${key}:${label}`, NAMESPACE);
}

/** Eight characters that name an order before the server has numbered it. */
export function referenceOf(repairId: string): string {
  const hex = derivedId(repairId, 'reference').slice(-10);
  const letters = [...parseInt(hex, 16).toString(32).padStart(8, '0')].map(
    (digit) => REFERENCE_LETTERS[parseInt(digit, 32)],
  );
  return `${letters.slice(0, 4).join('')}-${letters.slice(4).join('')}`;
}
