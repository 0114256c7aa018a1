export const LIMITS = {
  text: 2000,
  name: 200,
  /** A phone's secure store holds about 2 KB a value. */
  passcode: 200,
  search: 100,
  /** In minor units. Sums of thousands of these stay exact in a JavaScript number. */
  amount: 1_000_000_000_000,
  quantity: 1_000_000,
  cartLines: 200,
  installments: 60,
  logoBytes: 300_000,
  logoPixels: 1024,
  photosPerOrder: 12,
  photoBytes: 1024 * 1024,
  photoPixels: 1600,
  shelf: 40,
  warrantyDays: 3650,
  tenders: 10,
  bodyBytes: 512 * 1024,
  page: 200,
  passwordMin: 8,
  passwordMax: 200,
} as const;
