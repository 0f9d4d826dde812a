import { useFormik } from 'formik';
import identity from 'lodash/identity';
import pick from 'lodash/pick';
import { useRef } from 'react';
import { getErrorMessage } from '../lib/errorMessages';

/** A refinement carries its own message; any other failed check uses `messages[field]`. */
function getFieldErrors(schema, payload, messages) {
  const errors = {};
  for (const issue of schema.safeParse(payload).error?.issues ?? []) {
    const [field] = issue.path;
    errors[field] ??=
      issue.code === 'custom'
        ? issue.message
        : (messages[field] ?? 'Check this and try again');
  }
  return errors;
}

/**
 * A Formik form that validates `getPayload(values)` with a zod `schema` and passes
 * that payload to `onSubmit`. When `onSubmit` rejects, the values stay and the error
 * appears beside the field that it names, or as `submitError`. Until the first submit,
 * only `immediateErrorFields` show their errors.
 */
export function useForm({
  initialValues,
  schema,
  messages = {},
  immediateErrorFields = [],
  getPayload = identity,
  onSubmit,
}) {
  const isSubmitInProgressRef = useRef(false);
  const isDiscardedRef = useRef(false);

  async function submitValues(values, { setFieldError, setStatus }) {
    if (isSubmitInProgressRef.current) {
      return;
    }
    isSubmitInProgressRef.current = true;
    setStatus(undefined);
    try {
      await onSubmit(getPayload(values));
    } catch (error) {
      const field = error.errors?.[0]?.field;
      if (field in values) {
        setFieldError(field, getErrorMessage(error));
      } else {
        setStatus(getErrorMessage(error));
      }
    } finally {
      isSubmitInProgressRef.current = false;
    }
  }

  const formik = useFormik({
    initialValues,
    validate: values => getFieldErrors(schema, getPayload(values), messages),
    onSubmit: submitValues,
  });
  const errors =
    formik.submitCount > 0
      ? formik.errors
      : pick(formik.errors, immediateErrorFields);

  return {
    values: formik.values,
    errors,
    submitError: formik.status,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    // These use refs because a screen closes before the next render.
    canSkipConfirmation: () =>
      isSubmitInProgressRef.current || isDiscardedRef.current,
    discardChanges() {
      isDiscardedRef.current = true;
    },
    setFieldValue: formik.setFieldValue,
    setValues: formik.setValues,
    submitForm: formik.submitForm,
    getFieldProps: field => ({
      value: formik.values[field],
      error: errors[field],
      onChange: value => formik.setFieldValue(field, value),
    }),
  };
}
