import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Typography } from './Typography';

/** Shows `message`, if there is one, and announces it, because iOS has no live regions. */
export function FieldError({ message, className = 'px-1' }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Typography role="alert" variant="caption" color="danger" className={className}>
      {message}
    </Typography>
  );
}
