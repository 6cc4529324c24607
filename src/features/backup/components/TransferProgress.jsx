import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';

import { ProgressBar } from '../../../shared/components/ProgressBar';

/** Also keeps the screen on, because the system suspends the app's transfers when it locks. */
export function TransferProgress({ label, progress: { completedCount, totalCount } }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View className="min-h-buttonHeight justify-center">
      <ProgressBar label={label} completedCount={completedCount} totalCount={totalCount} />
    </View>
  );
}
