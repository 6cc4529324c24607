import Type from 'lucide-react-native/icons/type';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormatBar } from './FormatBar';
import { EditorToolbar } from '../../../shared/components/EditorToolbar';

/** The fixed Format button, then `buttons`. `children` go above them. */
export function NoteToolbar({ bridge, buttons, children }) {
  const { t } = useTranslation('notes');
  const [isFormatBarOpen, setIsFormatBarOpen] = useState(false);
  const formatButton = {
    id: 'format',
    icon: Type,
    label: t(isFormatBarOpen ? 'formats.hide' : 'formats.show'),
    color: isFormatBarOpen ? 'accent' : 'text',
    onPress: () => setIsFormatBarOpen(!isFormatBarOpen),
  };
  return (
    <EditorToolbar buttons={[formatButton, ...buttons]}>
      {children}
      {isFormatBarOpen && <FormatBar bridge={bridge} />}
    </EditorToolbar>
  );
}
