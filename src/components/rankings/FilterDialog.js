import { useFormik } from 'formik';

import {
  buildCriteriaFormValues,
  criteriaFormSchema,
  parseCriteriaFormValues,
} from '../../domain/rankings/criteriaForm';
import { useUnit } from '../../hooks/useUnit';
import { ActionButton } from '../ActionButton';
import { Dialog } from '../Dialog';
import { CriteriaFields } from './CriteriaFields';
import { SubmitError } from './SubmitError';

/** Edits `criteria`; `onApply` is called only with valid ones. */
export const FilterDialog = ({
  criteria,
  hasMarketFilters,
  onApply,
  onClose,
}) => {
  const unit = useUnit();
  const form = useFormik({
    initialValues: buildCriteriaFormValues(criteria, unit),
    validationSchema: criteriaFormSchema,
    onSubmit: values => {
      onApply(parseCriteriaFormValues(values, unit));
      onClose();
    },
  });

  return (
    <Dialog
      title="Filters"
      subtitle="Leave a field empty for no limit"
      hasUnsavedInput={form.dirty}
      onClose={onClose}
      actions={
        <>
          <SubmitError form={form} />
          <ActionButton
            label="Clear all"
            variant="neutral"
            onPress={() => form.setValues(buildCriteriaFormValues({}, unit))}
          />
          <ActionButton label="Show projects" onPress={form.submitForm} />
        </>
      }
    >
      <CriteriaFields form={form} hasMarketFilters={hasMarketFilters} />
    </Dialog>
  );
};
