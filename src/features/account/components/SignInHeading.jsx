import { View } from 'react-native';

import { Typography } from '../../../shared/components/Typography';

export function SignInHeading({ title, message }) {
  return (
    <View className="mb-2 gap-2">
      <Typography role="heading" variant="title">
        {title}
      </Typography>
      <Typography variant="label" color="textMuted">
        {message}
      </Typography>
    </View>
  );
}
