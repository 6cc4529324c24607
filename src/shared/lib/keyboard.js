import { Keyboard } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

/** Keyboard.dismiss() only blurs a TextInput, which would leave a WebView's keyboard open. */
export function dismissKeyboard() {
  Keyboard.dismiss();
  KeyboardController.dismiss();
}
