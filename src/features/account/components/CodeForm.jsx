import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignInHeading } from './SignInHeading';
import { isTransientError } from '../../../shared/api/apiError';
import { Button } from '../../../shared/components/Button';
import { TextField } from '../../../shared/components/TextField';
import { getErrorMessage } from '../../../shared/i18n';
import { showToast } from '../../../shared/stores/toastStore';
import { useAccountSession } from '../hooks/useAccountSession';
import { CODE_LENGTH, extractCode, parseCode } from '../lib/signInInput';
import { useServerMutation } from '../queries/useServerMutation';

export function CodeForm({ email, onChangeEmail, onSignedIn }) {
  const { t, i18n } = useTranslation('account');
  const session = useAccountSession();
  const enteredCode = useRef('');
  const [resendCount, setResendCount] = useState(0);
  const verification = useServerMutation(async () =>
    session.signIn(email, parseCode(enteredCode.current)),
  );
  const codeRequest = useServerMutation(async () => {
    verification.reset();
    await session.requestCode(email, i18n.language);
    enteredCode.current = '';
    setResendCount((count) => count + 1);
    showToast(t('signIn.codeResent'));
  });
  const error = verification.error ?? codeRequest.error;

  function submitCode() {
    if (!verification.isPending) verification.mutate(undefined, { onSuccess: onSignedIn });
  }

  function handleChangeText(text) {
    const code = extractCode(text);
    // An input method reports the same digits again on commit, which would spend an attempt.
    if (code === enteredCode.current) return;
    enteredCode.current = code;
    if (code.length === CODE_LENGTH) submitCode();
    else if (verification.isError) verification.reset();
  }

  return (
    <>
      <SignInHeading title={t('signIn.codeTitle')} message={t('signIn.codeMessage', { email })} />
      <TextField
        key={resendCount}
        label={t('signIn.codeLabel')}
        onChangeText={handleChangeText}
        onSubmitEditing={submitCode}
        errorMessage={error && getErrorMessage(error)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
      />
      <Button
        label={isTransientError(verification.error) ? t('retry') : t('signIn.title')}
        isLoading={verification.isPending}
        onPress={submitCode}
      />
      <View>
        <Button
          variant="text"
          label={t('signIn.resendCode')}
          isLoading={codeRequest.isPending}
          isDisabled={verification.isPending}
          onPress={codeRequest.mutate}
        />
        <Button
          variant="text"
          label={t('signIn.changeEmail')}
          isDisabled={verification.isPending}
          onPress={onChangeEmail}
        />
      </View>
    </>
  );
}
