import { TextInput } from 'react-native';

/** A test picks a time with `fireEvent.changeText(picker, 'HH:mm')`. */
export function FakeTimePicker({ label, value, onChange }) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}
