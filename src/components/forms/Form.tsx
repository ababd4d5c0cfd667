import { type FormikHelpers, FormikProvider, type FormikValues, useFormik } from 'formik';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import type { AnyObjectSchema } from 'yup';
import { createFieldRegistry, FieldRegistryContext } from './fieldRegistry';

type Props<Values> = {
  initialValues: Values;
  schema: AnyObjectSchema;
  /** A rejection keeps the input, and SubmitButton shows its cause. */
  onSubmit: (values: Values, helpers: FormikHelpers<Values>) => unknown;
  /** Called after each edit, for example to save a draft. */
  onChange?: (values: Values) => void;
  children: ReactNode;
};

/** A Formik form that scrolls to its first error when a submit fails. */
export function Form<Values extends FormikValues>({
  initialValues,
  schema,
  onSubmit,
  onChange,
  children,
}: Props<Values>): ReactElement {
  const [registry] = useState(createFieldRegistry);
  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    onSubmit: async (values, helpers) => {
      helpers.setStatus(undefined);
      try {
        await onSubmit(values, helpers);
      } catch (error) {
        helpers.setStatus(error);
      }
    },
  });
  const { values, submitCount, isSubmitting } = formik;
  const [uneditedValues] = useState(values);

  const revealFirstError = useEffectEvent(() =>
    registry.revealFirstField(Object.keys(formik.errors)),
  );
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) revealFirstError();
  }, [submitCount, isSubmitting]);

  const reportChange = useEffectEvent(() => onChange?.(values));
  useEffect(() => {
    if (values !== uneditedValues) reportChange();
  }, [values, uneditedValues]);

  return (
    <FormikProvider value={formik}>
      <FieldRegistryContext value={registry}>{children}</FieldRegistryContext>
    </FormikProvider>
  );
}
