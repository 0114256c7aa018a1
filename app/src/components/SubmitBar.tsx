import type { ReactElement } from 'react';
import Banner from './Banner';
import Button from './Button';

/** What a page or a sheet needs to know of its form. */
export interface Submittable {
  submit: () => void;
  busy: boolean;
  /** Something was typed and not saved. */
  dirty: boolean;
  justSaved: () => boolean;
  /** A failure that belongs to no field. */
  error?: string;
}

export interface SubmitProps {
  form: Submittable;
  submitLabel: string;
  danger?: boolean;
}

export default function SubmitBar({ form, submitLabel, danger }: SubmitProps): ReactElement {
  return (
    <>
      {form.error ? <Banner tone="danger" text={form.error} /> : null}
      <Button look={danger ? 'danger' : 'primary'} label={submitLabel} busy={form.busy} onPress={form.submit} />
    </>
  );
}
