import { useFormik } from 'formik';
import { useMemo } from 'react';

import { parseFormValues } from '../domain/formSchemas';
import { useDebouncedValue } from './useDebouncedValue';

const ERROR_DELAY_MS = 600;

/**
 * A form with no submit step: `inputs` holds the parsed values, or null while `errors` has any.
 * Formik validates asynchronously, so the values are parsed during render to keep both in step.
 * `buildSchema(values)` must be referentially stable.
 */
export const useLiveForm = ({ initialValues, buildSchema }) => {
  const { values, touched, setFieldValue, setFieldTouched } = useFormik({
    initialValues,
    validateOnBlur: false,
    validateOnChange: false,
  });
  const { inputs, errors } = useMemo(
    () => parseFormValues(buildSchema(values), values),
    [buildSchema, values],
  );
  // A field shows its error after a pause, because a value is often invalid while half typed.
  const debouncedErrors = useDebouncedValue(errors, ERROR_DELAY_MS);
  const debouncedTouched = useDebouncedValue(touched, ERROR_DELAY_MS);

  const getFieldProps = name => ({
    value: values[name],
    error:
      debouncedTouched[name] && debouncedErrors[name]
        ? errors[name]
        : undefined,
    onChange: value => {
      setFieldValue(name, value);
      setFieldTouched(name);
    },
  });

  return { values, inputs, errors, getFieldProps };
};
