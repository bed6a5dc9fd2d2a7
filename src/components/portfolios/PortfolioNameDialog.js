import { useFormik } from 'formik';

import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { nameFormSchema } from '../../services/userDataSchemas';
import { ActionButton } from '../ActionButton';
import { Dialog } from '../Dialog';
import { ErrorBanner } from '../ErrorBanner';
import { TextField } from '../TextField';

/** Asks for a portfolio's name and awaits `onSubmit(name)`. It stays open if that rejects. */
export const PortfolioNameDialog = ({
  title,
  subtitle,
  initialName = '',
  submitLabel,
  onSubmit,
  onClose,
}) => {
  const { runAction, isBusy, errorMessage } = useAsyncAction();
  const form = useFormik({
    initialValues: { name: initialName },
    validationSchema: nameFormSchema,
    onSubmit: ({ name }) => runAction(() => onSubmit(name)),
  });

  return (
    <Dialog
      title={title}
      subtitle={subtitle}
      hasUnsavedInput={form.dirty}
      onClose={onClose}
      actions={
        <>
          <ActionButton label="Cancel" variant="neutral" onPress={onClose} />
          <ActionButton
            label={submitLabel}
            isBusy={isBusy}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <ErrorBanner message={errorMessage} />
      <TextField
        label="Portfolio name"
        placeholder="Homes near school"
        hint={`Up to ${MAX_NAME_LENGTH} characters`}
        value={form.values.name}
        error={form.submitCount > 0 && form.errors.name}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={name => form.setFieldValue('name', name)}
        onSubmitEditing={form.submitForm}
      />
    </Dialog>
  );
};
