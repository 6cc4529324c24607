import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Typography } from './Typography';

/** The header of a pushed screen: back button, optional `title`, and `children` at the right. */
export function NavigationHeader({ title, onBack, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-14 flex-row items-center pl-1 pr-2">
      <IconButton
        icon={ChevronLeft}
        size={26}
        label={t('back')}
        onPress={onBack ?? navigation.goBack}
      />
      {title ? (
        <Typography
          role="heading"
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          className="shrink"
        >
          {title}
        </Typography>
      ) : null}
      <View className={`grow flex-row items-center justify-end ${title ? '' : 'shrink'}`}>
        {children}
      </View>
    </View>
  );
}
