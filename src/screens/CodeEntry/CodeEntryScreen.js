import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ErrorBanner } from '../../components/ErrorBanner';
import { SIGN_IN_CODE_LENGTH } from '../../constants/limits';
import { spacing } from '../../constants/tokens';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEnqueueToast } from '../../hooks/useEnqueueToast';
import { useIsConnected } from '../../hooks/useIsConnected';
import { useServices } from '../../hooks/useServices';
import { AuthLayout } from '../SignIn/AuthLayout';
import { CodeField } from './CodeField';
import { MergeOfferDialog } from './MergeOfferDialog';
import { ResendButton } from './ResendButton';

const SIGN_IN_SCREEN_COUNT = 2;

export const CodeEntryScreen = ({ navigation, route }) => {
  const { email } = route.params;
  const { session } = useServices();
  const enqueueToast = useEnqueueToast();
  const isConnected = useIsConnected();
  const verification = useAsyncAction();
  const resend = useAsyncAction();
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const [mergeOffer, setMergeOffer] = useState(null);
  const [isFinished, setIsFinished] = useState(false);

  // Leaving during verification would sign the user in without the merge offer.
  usePreventRemove(verification.isBusy && !isFinished, () => {});

  useEffect(() => {
    if (isFinished) {
      enqueueToast("You're signed in");
      navigation.pop(SIGN_IN_SCREEN_COUNT);
    }
  }, [isFinished, enqueueToast, navigation]);

  const verifyCode = enteredCode =>
    verification.runAction(async () => {
      const offer = await session
        .verifyCode({ email, code: enteredCode })
        .catch(error => {
          // Empty boxes accept the next paste or autofill.
          if (error.status === 401) {
            setCode('');
          }
          throw error;
        });
      Keyboard.dismiss();
      setMergeOffer(offer);
      setIsFinished(offer === null);
    });

  const handleCodeChange = newCode => {
    if (verification.isBusy || newCode === code) {
      return;
    }
    setCode(newCode);
    verification.clearError();
    resend.clearError();
    if (newCode.length === SIGN_IN_CODE_LENGTH && isConnected) {
      verifyCode(newCode);
    }
  };

  const resendCode = () =>
    resend.runAction(async () => {
      verification.clearError();
      await session.requestCode(email);
      setCode('');
      setResendCount(resendCount + 1);
      enqueueToast('New code sent');
    });

  return (
    <AuthLayout
      icon="email-check-outline"
      heading="Check your email"
      message={
        <>
          Enter the {SIGN_IN_CODE_LENGTH}-digit code we sent to{'\n'}
          <AppText variant="bodyStrong">{email}</AppText>
        </>
      }
      footnote="The code works once, for 10 minutes. If it hasn't arrived, look in your spam folder."
    >
      <CodeField
        value={code}
        isInvalid={Boolean(verification.errorMessage) && code === ''}
        onChange={handleCodeChange}
      />
      <ErrorBanner message={verification.errorMessage ?? resend.errorMessage} />
      <ActionButton
        label="Verify code"
        isBusy={verification.isBusy}
        isDisabled={!isConnected || code.length < SIGN_IN_CODE_LENGTH}
        onPress={() => verifyCode(code)}
      />
      <View style={styles.links}>
        <ResendButton
          key={resendCount}
          isBusy={resend.isBusy}
          isDisabled={!isConnected || verification.isBusy}
          onPress={resendCode}
        />
        <ActionButton
          label="Change email"
          variant="plain"
          onPress={() => navigation.goBack()}
        />
      </View>
      {mergeOffer && !isFinished && (
        <MergeOfferDialog
          offer={mergeOffer}
          email={email}
          onDone={() => setIsFinished(true)}
        />
      )}
    </AuthLayout>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
  },
});
