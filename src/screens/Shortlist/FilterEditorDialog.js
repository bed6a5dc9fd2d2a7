import { useFormik } from 'formik';

import { ActionButton } from '../../components/ActionButton';
import { Dialog } from '../../components/Dialog';
import { CriteriaFields } from '../../components/rankings/CriteriaFields';
import { SubmitError } from '../../components/rankings/SubmitError';
import { SelectField } from '../../components/SelectField';
import { TextField } from '../../components/TextField';
import {
  buildCriteriaFormValues,
  criteriaFormSchema,
  parseCriteriaFormValues,
} from '../../domain/rankings/criteriaForm';
import { PRESET_OPTIONS } from '../../domain/rankings/presets';
import {
  buildSavedFilterFields,
  changePreset,
  describeShortlistSettings,
} from '../../domain/rankings/shortlistSettings';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEnqueueToast } from '../../hooks/useEnqueueToast';
import { useServices } from '../../hooks/useServices';
import { useUnit } from '../../hooks/useUnit';
import { nameFormSchema } from '../../services/userDataSchemas';
import { PresetPeriodControl } from './PresetPeriodControl';

const formSchema = criteriaFormSchema.concat(nameFormSchema);

const SettingsFields = ({ form }) => (
  <>
    <SelectField
      label="List"
      options={PRESET_OPTIONS}
      value={form.values.preset}
      onChange={preset => form.setFieldValue('preset', preset)}
    />
    <PresetPeriodControl
      preset={form.values.preset}
      value={form.values.periodMonths}
      onChange={monthCount => form.setFieldValue('periodMonths', monthCount)}
    />
    <CriteriaFields form={form} hasMarketFilters />
  </>
);

/**
 * Names `settings` and saves them as a new filter. Given the saved `filter` that they came from,
 * it edits every setting too, and calls `onSaved` with the new settings.
 */
export const FilterEditorDialog = ({ filter, settings, onSaved, onClose }) => {
  const unit = useUnit();
  const { savedFilters } = useServices();
  const enqueueToast = useEnqueueToast();
  const { runAction, isBusy, errorMessage } = useAsyncAction();

  const createFilter = ({ name }) =>
    savedFilters.createFilter({ name, ...buildSavedFilterFields(settings) });

  const updateFilter = async values => {
    const nextSettings = {
      ...changePreset(settings, values.preset),
      periodMonths: values.periodMonths,
      criteria: parseCriteriaFormValues(values, unit),
    };
    await savedFilters.updateFilter(filter.id, {
      name: values.name,
      ...buildSavedFilterFields(nextSettings),
    });
    onSaved(nextSettings);
  };

  const form = useFormik({
    initialValues: {
      name: filter?.name ?? '',
      preset: settings.preset,
      periodMonths: settings.periodMonths,
      ...buildCriteriaFormValues(settings.criteria, unit),
    },
    validationSchema: filter ? formSchema : nameFormSchema,
    onSubmit: values =>
      runAction(async () => {
        await (filter ? updateFilter(values) : createFilter(values));
        enqueueToast('Filter saved');
        onClose();
      }),
  });

  return (
    <Dialog
      title={filter ? 'Edit filter' : 'Save filter'}
      subtitle={!filter && describeShortlistSettings(settings, unit)}
      hasUnsavedInput={form.dirty}
      onClose={onClose}
      actions={
        <>
          <SubmitError form={form} errorMessage={errorMessage} />
          <ActionButton label="Cancel" variant="neutral" onPress={onClose} />
          <ActionButton
            label="Save"
            isBusy={isBusy}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <TextField
        label="Name"
        placeholder="Family home in the east"
        value={form.values.name}
        error={form.submitCount > 0 && form.errors.name}
        autoFocus={!filter}
        enterKeyHint="done"
        onChangeText={name => form.setFieldValue('name', name)}
        onSubmitEditing={form.submitForm}
      />
      {filter && <SettingsFields form={form} />}
    </Dialog>
  );
};
