import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { createContext, useContext } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Typography } from './Typography';

/** An element that every TitleHeader shows below itself. */
export const HeaderNoticeContext = createContext(null);

/** The header of a tab: a caption above a title, and `children` at the right. */
export function TitleHeader({ caption, title, titleLabel, onPressTitle, children }) {
  const notice = useContext(HeaderNoticeContext);
  const heading = (
    <>
      <Typography variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {caption}
      </Typography>
      <View className="flex-row items-center gap-1">
        <Typography
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
          className="shrink"
        >
          {title}
        </Typography>
        {onPressTitle && <Icon icon={ChevronDown} color="textMuted" size={18} />}
      </View>
    </>
  );
  return (
    <>
      <View className="flex-row items-center pb-2.5 pl-screenMargin pr-2 pt-2.5">
        {onPressTitle ? (
          <Pressable
            role="button"
            aria-label={titleLabel}
            onPress={() => onPressTitle()}
            className="flex-1 active:opacity-60"
          >
            {heading}
          </Pressable>
        ) : (
          <View className="flex-1">{heading}</View>
        )}
        {children}
      </View>
      {notice}
    </>
  );
}
