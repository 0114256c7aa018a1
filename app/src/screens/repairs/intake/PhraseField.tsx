import type { ReactElement } from 'react';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import Field, { type FieldProps } from '../../../components/Field';
import { t } from '../../../i18n';

export function phrasesIn(text: string): string[] {
  return text.split(/[,،]\s*/).filter(Boolean);
}

/** Free text, with chips that each put a phrase in or take it out. */
export default function PhraseField({ phrases, ...field }: FieldProps & { phrases: string[] }): ReactElement {
  const said = phrasesIn(field.value);
  const toggle = (phrase: string): void =>
    field.onChange(
      (said.includes(phrase) ? said.filter((other) => other !== phrase) : [...said, phrase]).join(t('comma')),
    );
  return (
    <Field {...field}>
      <ChipRow scrolls>
        {phrases.map((phrase) => (
          <Chip
            key={phrase}
            role="checkbox"
            label={phrase}
            chosen={said.includes(phrase)}
            onPress={() => toggle(phrase)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
