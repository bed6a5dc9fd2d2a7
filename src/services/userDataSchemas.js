import { array, number, object, string } from 'yup';

import {
  MAX_NAME_LENGTH,
  MAX_PORTFOLIO_PROJECTS,
  PERIOD_MONTHS_OPTIONS,
} from '../constants/limits';

const MAX_EMAIL_LENGTH = 254;
const MAX_DETAIL_LENGTH = 80;
const MAX_IDENTIFIER_LENGTH = 24;
const MAX_NOTE_LENGTH = 500;

// The server counts code points, while yup's `max` counts UTF-16 units.
const buildTextSchema = maxLength =>
  string()
    .trim()
    .test(
      'maxCodePoints',
      `Use ${maxLength} characters or fewer`,
      (text = '') => Array.from(text).length <= maxLength,
    );

export const nameSchema =
  buildTextSchema(MAX_NAME_LENGTH).required('Enter a name');

export const nameFormSchema = object({ name: nameSchema });

export const portfolioSchema = nameFormSchema.shape({
  projectIds: array(string().required())
    .max(MAX_PORTFOLIO_PROJECTS, `Limit ${MAX_PORTFOLIO_PROJECTS}`)
    .default([]),
});

export const savedFilterSchema = nameFormSchema.shape({
  preset: string().nullable().default(null),
  periodMonths: number()
    .oneOf(PERIOD_MONTHS_OPTIONS)
    .default(PERIOD_MONTHS_OPTIONS[0]),
});

export const preparedBySchema = object({
  name: buildTextSchema(MAX_DETAIL_LENGTH).default(''),
  agency: buildTextSchema(MAX_DETAIL_LENGTH).default(''),
  registrationNumber: buildTextSchema(MAX_IDENTIFIER_LENGTH).default(''),
  phone: buildTextSchema(MAX_IDENTIFIER_LENGTH)
    .matches(/^\+?[ ()-]*(\d[ ()-]*){7,15}$/, {
      message: 'Enter a phone number, like +65 9123 4567',
      excludeEmptyString: true,
    })
    .default(''),
});

export const reportFormSchema = object({
  clientName: buildTextSchema(MAX_DETAIL_LENGTH).default(''),
  note: buildTextSchema(MAX_NOTE_LENGTH).default(''),
});

export const signInFormSchema = object({
  email: buildTextSchema(MAX_EMAIL_LENGTH)
    .lowercase()
    .required('Enter your email address')
    .matches(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, {
      message: 'Enter a full email address, with its @ and domain',
      excludeEmptyString: true,
    }),
});
