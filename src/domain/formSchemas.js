import { number, ValidationError } from 'yup';

import { formatSgd } from './format';

export const MAX_PRICE = 100_000_000;

/** Parses a field's text as a number from `min` to `max`. Empty text is undefined. */
export const buildNumberSchema = ({
  min,
  max,
  message,
  hasDecimals = false,
}) => {
  const schema = number()
    .transform((value, text) => (text === '' ? undefined : value))
    .typeError(message)
    .min(min, message)
    .max(max, message);
  return hasDecimals ? schema : schema.integer(message);
};

/** `subject` completes the error message: "Enter a price from $1 to $100,000,000". */
export const buildMoneySchema = ({ subject, min = 0, max = MAX_PRICE }) =>
  buildNumberSchema({
    min,
    max,
    message: `Enter ${subject} from ${formatSgd(min)} to ${formatSgd(max)}`,
  });

export const priceSchema = buildMoneySchema({ subject: 'a price', min: 1 });

/** A field's text for a whole number that may be absent. */
export const formatIntegerInput = value =>
  Number.isFinite(value) ? String(Math.round(value)) : '';

/** Returns the parsed `inputs`, or null `inputs` and one message per invalid field in `errors`. */
export const parseFormValues = (schema, values) => {
  try {
    const options = { abortEarly: false, stripUnknown: true };
    return { inputs: schema.validateSync(values, options), errors: {} };
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    const entries = error.inner.map(({ path, message }) => [path, message]);
    return { inputs: null, errors: Object.fromEntries(entries) };
  }
};
