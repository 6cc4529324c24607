// The library's own mock renders a modal's content even while it is closed.
import { useImperativeHandle, useState } from 'react';

export {
  FlatList as BottomSheetFlatList,
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
  View as BottomSheetBackdrop,
} from 'react-native';

export function BottomSheetModalProvider({ children }) {
  return children;
}

export function BottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented ? children : null;
}
