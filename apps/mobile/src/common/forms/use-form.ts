import { findTextProblem, type TextRule } from '@homebell/domain';
import { haptics } from '@homebell/ui';
import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { drafts } from './drafts.ts';

type Name<Values> = keyof Values & string;

interface FormOptions<Values> {
  /** Read once. A form that creates a record puts `id: newId()` here, so a retry reuses it. */
  initialValues: Values;
  textRules?: Partial<Record<Name<Values>, TextRule>>;
  /** Any other rules: a message for each field that breaks one. */
  validate?: (values: Values) => Partial<Record<Name<Values>, string | null | false>>;
  /** Keeps what is entered, across a restart too, until it is sent. */
  draftKey?: string;
  /** Throws a draft away, such as one that was saved although the reply got lost. */
  isDraftSpent?: (draft: Partial<Values>) => boolean;
  /** What this throws becomes the form's `problem`. */
  onSubmit?: (values: Values) => unknown;
}

/** What `form.field(name)` gives, and every field and picker takes. */
export interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export function useForm<Values extends object>(options: FormOptions<Values>) {
  const { draftKey } = options;
  const findErrors = useRules(options);
  const [problem, setProblem] = useState<unknown>(null);
  const [draft, setDraft] = useState(() => usableDraft(options));

  const formik = useFormik<Values>({
    initialValues: { ...options.initialValues, ...draft },
    validate: findErrors,
    validateOnChange: false,
    async onSubmit(values) {
      try {
        await options.onSubmit?.(values);
        if (draftKey) drafts.drop(draftKey);
      } catch (error) {
        setProblem(error);
      }
    },
  });
  const { values, dirty } = formik;
  const errors = findErrors(values);
  const hasEntries = dirty || draft !== undefined;

  useEffect(() => {
    if (!draftKey) return;
    if (hasEntries) drafts.save(draftKey, values);
    else drafts.drop(draftKey);
  }, [draftKey, hasEntries, values]);

  function set(changes: Partial<Values>): void {
    setProblem(null);
    for (const [name, value] of Object.entries(changes)) void formik.setFieldValue(name, value);
  }

  function field<Key extends Name<Values>>(name: Key): Binding<Values[Key]> {
    const isChecked = formik.submitCount > 0 || !!formik.touched[name];
    const onChange = (value: Values[Key]) => {
      setProblem(null);
      void formik.setFieldValue(name, value);
    };
    return { value: values[name], onChange, error: isChecked ? errors[name] : undefined };
  }

  return {
    values,
    field,
    set,
    dirty,
    problem,
    busy: formik.isSubmitting,
    keepsDraft: draftKey !== undefined,
    isRestored: draft !== undefined,
    /** For one step of a longer form: shows these fields' errors, and says if there are none. */
    check: (...names: Name<Values>[]): boolean => {
      for (const name of names) void formik.setFieldTouched(name, true, false);
      return names.every((name) => !errors[name]);
    },
    submit: (): void => {
      if (formik.isSubmitting) return;
      // The keyboard could hide a field's error.
      Keyboard.dismiss();
      if (Object.keys(errors).length > 0) haptics.warn();
      setProblem(null);
      void formik.submitForm();
    },
    reset: (): void => {
      setDraft(undefined);
      setProblem(null);
      formik.resetForm({ values: options.initialValues });
    },
  };
}

function usableDraft<Values extends object>({ draftKey, isDraftSpent }: FormOptions<Values>) {
  const draft = draftKey ? drafts.read<Values>(draftKey) : undefined;
  return draft && isDraftSpent?.(draft) ? undefined : draft;
}

function useRules<Values>({ textRules = {}, validate }: FormOptions<Values>) {
  const { t } = useTranslation();
  return (values: Values) => {
    const others = validate?.(values);
    const errors: Record<string, string> = {};
    for (const name of Object.keys({ ...textRules, ...others }) as Name<Values>[]) {
      const rule = textRules[name];
      const textProblem = rule && findTextProblem(String(values[name]), rule);
      const message = textProblem ? t(`common.form.${textProblem}`, { ...rule }) : others?.[name];
      if (message) errors[name] = message;
    }
    return errors;
  };
}
