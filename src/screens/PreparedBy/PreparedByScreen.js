import { usePreventRemove } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TextField } from '../../components/TextField';
import { spacing } from '../../constants/tokens';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEnqueueToast } from '../../hooks/useEnqueueToast';
import { useLayout } from '../../hooks/useLayout';
import { usePreparedBy } from '../../hooks/usePreparedBy';
import { useServices } from '../../hooks/useServices';
import { preparedBySchema } from '../../services/userDataSchemas';
import { ReportPreview } from './ReportPreview';

const EMPTY_DETAILS = preparedBySchema.getDefault();

const FIELDS = {
  name: {
    label: 'Name',
    icon: 'account-outline',
    autoCapitalize: 'words',
    autoComplete: 'name',
  },
  agency: { label: 'Agency', icon: 'domain', autoCapitalize: 'words' },
  registrationNumber: {
    label: 'Registration number',
    icon: 'card-account-details-outline',
    hint: 'For an agent, the CEA number, like R012345A',
    autoCapitalize: 'characters',
  },
  phone: {
    label: 'Phone',
    icon: 'phone-outline',
    autoComplete: 'tel',
    inputMode: 'tel',
  },
};

export const PreparedByScreen = ({ navigation }) => {
  const { isWide } = useLayout();
  const { reports } = useServices();
  const preparedBy = usePreparedBy();
  const enqueueToast = useEnqueueToast();
  const { runAction, isBusy, errorMessage } = useAsyncAction();
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);

  const form = useFormik({
    initialValues: preparedBy ?? EMPTY_DETAILS,
    // If the session ends here, the account's details must not be saved as the guest's.
    enableReinitialize: true,
    validationSchema: preparedBySchema,
    onSubmit: details =>
      runAction(async () => {
        await reports.savePreparedBy(details);
        enqueueToast('Details saved');
        setIsSaved(true);
      }),
  });

  usePreventRemove(form.dirty && !isSaved, ({ data }) =>
    setBlockedAction(data.action),
  );

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <ScreenLayout title="Prepared by" isScrollable>
      <View style={[styles.cards, isWide && styles.row]}>
        <Card
          style={isWide && styles.column}
          title="Your details on reports"
          subtitle="They are printed on each PDF you make, and stay on this device. Every field is optional."
        >
          {Object.entries(FIELDS).map(([name, fieldProps]) => (
            <TextField
              key={name}
              value={form.values[name]}
              error={form.touched[name] && form.errors[name]}
              onChangeText={form.handleChange(name)}
              onBlur={() => form.setFieldTouched(name)}
              autoCorrect={false}
              {...fieldProps}
            />
          ))}
          <ErrorBanner message={errorMessage} />
          <ActionButton
            label="Save"
            isBusy={isBusy}
            onPress={form.submitForm}
          />
        </Card>
        <ReportPreview details={form.values} style={isWide && styles.column} />
      </View>
      {blockedAction && (
        <ConfirmDialog
          title="Discard your changes?"
          message="The details you typed haven't been saved."
          confirmLabel="Discard"
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  cards: { gap: spacing.lg },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
