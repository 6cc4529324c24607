import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { Typography } from './Typography';

export function SectionTitle({ children }) {
  return (
    <Typography role="heading" variant="caption" color="textMuted" isStrong className="mb-2 px-1">
      {children}
    </Typography>
  );
}

/** A card of rows with separators, under an optional `title`. */
export function ListSection({ title, footer, children }) {
  return (
    <View>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <View className="overflow-hidden rounded-card bg-surface">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View className="h-px bg-surfaceMuted" />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer ? (
        <Typography variant="caption" color="textMuted" className="mt-2 px-1">
          {footer}
        </Typography>
      ) : null}
    </View>
  );
}
