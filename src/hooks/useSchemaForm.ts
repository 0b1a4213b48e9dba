import {useFormik, yupToFormErrors, type FormikHelpers} from 'formik';
import type {AnyObjectSchema, InferType} from 'yup';

import {useAction} from '@/hooks/useAction';

/** Every input holds text; only the schema turns it into values. */
export type Typed = Record<string, string>;

/** A form whose `save` gets clean values. If saving fails, `error` says why and the text stays. */
export const useSchemaForm = <Schema extends AnyObjectSchema>(
  schema: Schema,
  initialValues: Typed,
  save: (
    values: InferType<Schema>,
    helpers: FormikHelpers<Typed>,
  ) => Promise<unknown>,
) => {
  const saving = useAction((typed: Typed, helpers: FormikHelpers<Typed>) =>
    save(schema.cast(typed), helpers),
  );
  const formik = useFormik<Typed>({
    initialValues,
    validate: typed =>
      schema
        .validate(typed, {abortEarly: false})
        .then(() => ({}), yupToFormErrors),
    onSubmit: saving.run,
  });
  return {...formik, error: saving.error};
};

export type SchemaForm = ReturnType<typeof useSchemaForm>;
