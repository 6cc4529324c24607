import { View } from 'react-native';

import { Typography } from './Typography';

const CLAUSE_PATTERN = /[^、。]+[、。]*[）」]?/g;

/** Centred muted text. Japanese may wrap at any character, so each clause wraps as a unit. */
export function CenteredMessage({ message, className = '' }) {
  return (
    <View accessible className={className}>
      {message.split('\n').map((line, lineIndex) => (
        <View key={lineIndex} className="min-h-2 flex-row flex-wrap justify-center">
          {line.match(CLAUSE_PATTERN)?.map((clause, clauseIndex) => (
            <Typography
              key={clauseIndex}
              variant="label"
              color="textMuted"
              className="max-w-full text-center"
            >
              {clause}
            </Typography>
          ))}
        </View>
      ))}
    </View>
  );
}
