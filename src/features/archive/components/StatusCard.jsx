import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { RecordCounts } from '../../../shared/components/RecordCounts';
import { IconSummary } from '../../account/components/IconSummary';

/** The card at the top of each step. It takes IconSummary's props, and announces its title. */
export function StatusCard({ counts, children, ...headerProps }) {
  const { title } = headerProps;
  useEffect(() => void AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View className="gap-4 rounded-card bg-surface p-gutter">
      <IconSummary {...headerProps} />
      {counts && <RecordCounts counts={counts} />}
      {children}
    </View>
  );
}
