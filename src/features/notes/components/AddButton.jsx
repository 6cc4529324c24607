import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { FloatingButton } from '../../../shared/components/FloatingButton';
import { spacing } from '../../../shared/styles/tokens';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = 96;

export function AddButton({ label, onPress, bottomInset = 0 }) {
  return (
    <View
      className="absolute right-screenMargin"
      style={{ bottom: spacing.screenMargin + bottomInset }}
    >
      <FloatingButton icon={Plus} label={label} onPress={onPress} />
    </View>
  );
}
