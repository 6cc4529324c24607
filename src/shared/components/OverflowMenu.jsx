import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { MenuSheet } from './MenuSheet';

/** A header's "more" button and its menu. Renders nothing if `items` is empty. */
export function OverflowMenu({ items }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (items.length === 0) return null;
  return (
    <>
      <IconButton icon={Ellipsis} label={t('more')} onPress={() => setIsOpen(true)} />
      <MenuSheet isOpen={isOpen} onClose={() => setIsOpen(false)} items={items} />
    </>
  );
}
