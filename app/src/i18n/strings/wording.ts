type Forms<Names extends string> = Record<Names, string>;

/** English and Arabic side by side, so that neither can be left out. The Arabic is model-written. */
export type Wordings = Record<
  string,
  [string, string] | [Forms<'one' | 'other'>, Forms<'zero' | 'one' | 'two' | 'few' | 'many' | 'other'>]
>;
