import { Refusal, type Problem } from '@repair-shop/core';
import { useFormik, type FormikErrors } from 'formik';
import { useRef, useState } from 'react';
import { askFirst } from '../components/ConfirmSheet';
import type { Submittable } from '../components/SubmitBar';
import { newId } from '../device/ids';
import { failureText, problemText } from '../i18n/problems';
import { useCountedAsOpen } from './openForms';

/** A save to the queue is done sooner, and drawing a spinner would only delay it. */
const SPINNER_AFTER_MS = 150;

export interface Bound<T> {
  value: T;
  onChange: (value: T) => void;
  error?: string;
  focusSignal: number;
}

export interface Form<V> extends Submittable {
  values: V;
  set: (values: Partial<V>) => void;
  field: <K extends keyof V & string>(name: K) => Bound<V[K]>;
  /** For an input that is not a field of its own, such as `lines.0.qty`. */
  errorAt: (path: string) => string | undefined;
}

/** Thrown by a save that looks like a slip. The form asks, and saves again with `isSure`. */
export class Doubted extends Error {}

export interface FormOptions<V> {
  initial: V;
  /** `key` is made when the form opens and renewed after each save. */
  save: (values: V, key: string, isSure: boolean) => Promise<void>;
  onSaved?: (key: string) => void;
  /** The form's name for an input that the action names otherwise. */
  errorField?: Record<string, string>;
}

/** A Formik form whose refusals land beside their fields. What was typed is kept whatever goes wrong. */
export function useForm<V extends object>({ initial, save, onSaved, errorField }: FormOptions<V>): Form<V> {
  useCountedAsOpen();
  const [opened] = useState(initial);
  const [key, setKey] = useState(newId);
  const [failure, setFailure] = useState<{ general?: string; first?: string; count: number }>({ count: 0 });
  const phase = useRef<'editing' | 'saving' | 'saved'>('editing');
  const formik = useFormik<V>({
    initialValues: opened,
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit: () => undefined,
  });
  const errors = formik.errors as Record<string, string | undefined>;

  const show = (error: unknown): void => {
    const problems: readonly Problem[] = error instanceof Refusal ? error.problems : [];
    const placed: Record<string, string> = {};
    let general = problems.length === 0 ? failureText(error) : undefined;
    for (const problem of problems) {
      const path = errorField?.[problem.field ?? ''] ?? problem.field ?? '';
      if ((path.split('.')[0] ?? '') in opened) placed[path] ??= problemText(problem);
      else general ??= problemText(problem);
    }
    formik.setErrors(placed as FormikErrors<V>);
    setFailure(({ count }) => ({
      general,
      first: Object.keys(opened).find((name) => name in placed),
      count: count + 1,
    }));
  };

  const submit = async (isSure = false): Promise<void> => {
    // A second tap comes before the first has been drawn, so state would be too late.
    if (phase.current !== 'editing') return;
    phase.current = 'saving';
    const spinner = setTimeout(() => formik.setSubmitting(true), SPINNER_AFTER_MS);
    try {
      await save(formik.values, key, isSure);
    } catch (error) {
      phase.current = 'editing';
      formik.setSubmitting(false);
      return error instanceof Doubted ? askFirst(error.message, () => void submit(true)) : show(error);
    } finally {
      clearTimeout(spinner);
    }
    phase.current = 'saved';
    formik.resetForm({ values: formik.values });
    setKey(newId());
    setFailure({ count: 0 });
    onSaved?.(key);
  };

  const set = (values: Partial<V>): void => {
    if (phase.current === 'saved') phase.current = 'editing';
    // Not `setValues`, which starts from the values last drawn and would undo a change made since.
    for (const [name, value] of Object.entries(values)) void formik.setFieldValue(name, value);
    const stale = Object.keys(errors).filter((path) => (path.split('.')[0] ?? '') in values);
    if (stale.length > 0)
      formik.setErrors(
        Object.fromEntries(Object.entries(errors).filter(([path]) => !stale.includes(path))) as FormikErrors<V>,
      );
  };

  return {
    values: formik.values,
    set,
    field: (name) => ({
      value: formik.values[name],
      onChange: (value) => set({ [name]: value } as unknown as Partial<V>),
      error: errors[name],
      focusSignal: failure.first === name ? failure.count : 0,
    }),
    errorAt: (path) => errors[path],
    submit: () => void submit(),
    busy: formik.isSubmitting,
    dirty: formik.dirty,
    justSaved: () => phase.current === 'saved',
    error: failure.general,
  };
}
