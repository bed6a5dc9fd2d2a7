import { useFormik } from 'formik';

import { ActionButton } from '../../components/ActionButton';
import { ErrorBanner } from '../../components/ErrorBanner';
import { TextField } from '../../components/TextField';
import { SIGN_IN_CODE_LENGTH } from '../../constants/limits';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsConnected } from '../../hooks/useIsConnected';
import { useServices } from '../../hooks/useServices';
import { signInFormSchema } from '../../services/userDataSchemas';
import { AuthLayout } from './AuthLayout';

export const SignInScreen = ({ navigation }) => {
  const { session } = useServices();
  const isConnected = useIsConnected();
  const { runAction, isBusy, errorMessage } = useAsyncAction();

  const requestCode = async input => {
    try {
      const email = await session.requestCode(input);
      if (navigation.isFocused()) {
        navigation.navigate('CodeEntry', { email });
      }
    } catch (error) {
      if (error.status !== 422) {
        throw error;
      }
      form.setFieldError('email', "We can't send email to this address");
    }
  };

  const form = useFormik({
    initialValues: { email: '' },
    validationSchema: signInFormSchema,
    onSubmit: ({ email }) => runAction(() => requestCode(email)),
  });

  return (
    <AuthLayout
      icon="account-circle-outline"
      heading="Welcome to Storeyline"
      message={`Enter your email and we'll send you a ${SIGN_IN_CODE_LENGTH}-digit code.`}
      footnote="New here? The same code creates your account. We use your email only to sign you in."
    >
      <TextField
        label="Email address"
        icon="email-outline"
        placeholder="Your email address"
        value={form.values.email}
        error={form.submitCount > 0 && form.errors.email}
        onChangeText={form.handleChange('email')}
        onSubmitEditing={form.submitForm}
        autoFocus={isConnected}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
      />
      <ErrorBanner message={isConnected && errorMessage} />
      <ActionButton
        label="Send code"
        isBusy={isBusy}
        isDisabled={!isConnected}
        onPress={form.submitForm}
      />
    </AuthLayout>
  );
};
