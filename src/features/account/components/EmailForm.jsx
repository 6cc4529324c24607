import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInHeading } from './SignInHeading';
import { isTransientError } from '../../../shared/api/apiError';
import { Button } from '../../../shared/components/Button';
import { TextField } from '../../../shared/components/TextField';
import { Typography } from '../../../shared/components/Typography';
import { getErrorMessage } from '../../../shared/i18n';
import { useAccountSession } from '../hooks/useAccountSession';
import { parseEmail } from '../lib/signInInput';
import { useServerMutation } from '../queries/useServerMutation';

export function EmailForm({ initialEmail, onCodeSent }) {
  const { t, i18n } = useTranslation('account');
  const session = useAccountSession();
  const inputText = useRef(initialEmail);
  const codeRequest = useServerMutation(async () => {
    const email = parseEmail(inputText.current);
    await session.requestCode(email, i18n.language);
    onCodeSent(email);
  });

  function handleChangeText(text) {
    inputText.current = text;
    if (codeRequest.isError) codeRequest.reset();
  }

  function submitEmail() {
    if (!codeRequest.isPending) codeRequest.mutate();
  }

  return (
    <>
      <SignInHeading title={t('signIn.emailTitle')} message={t('signIn.emailMessage')} />
      <TextField
        label={t('signIn.emailLabel')}
        placeholder="name@example.com"
        defaultValue={initialEmail}
        onChangeText={handleChangeText}
        onSubmitEditing={submitEmail}
        errorMessage={codeRequest.error && getErrorMessage(codeRequest.error)}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
      />
      <Button
        label={isTransientError(codeRequest.error) ? t('retry') : t('signIn.sendCode')}
        isLoading={codeRequest.isPending}
        onPress={submitEmail}
      />
      <Typography variant="caption" color="textMuted" className="px-1">
        {t('signIn.privacy')}
      </Typography>
    </>
  );
}
