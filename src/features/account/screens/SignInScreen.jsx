import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { Screen } from '../../../shared/components/Screen';
import { showToast } from '../../../shared/stores/toastStore';
import { CodeForm } from '../components/CodeForm';
import { EmailForm } from '../components/EmailForm';
import { useSessionState } from '../hooks/useAccountSession';

// Keeps the field's error and the submit button above the keyboard.
const KEYBOARD_OFFSET = 120;

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { account } = useSessionState();
  const [email, setEmail] = useState(account?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(recipient) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  function handleSignedIn() {
    showToast(t('signIn.signedIn'));
    navigation.goBack();
  }

  return (
    <Screen background="surface">
      <NavigationHeader title={t('signIn.title')} />
      <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} keyboardShouldPersistTaps="handled">
        <View className="gap-4 px-screenMargin py-4">
          {isCodeSent ? (
            <CodeForm
              email={email}
              onChangeEmail={() => setIsCodeSent(false)}
              onSignedIn={handleSignedIn}
            />
          ) : (
            <EmailForm initialEmail={email} onCodeSent={handleCodeSent} />
          )}
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
