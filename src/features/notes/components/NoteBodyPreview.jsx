import RenderHTML, { TChildrenRenderer } from '@native-html/render';
import { Image } from 'expo-image';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { useServices } from '../../../shared/hooks/useServices';
import { parseNoteHtml } from '../../../shared/lib/noteHtml';
import { getPhotoPath } from '../../../shared/lib/photoPaths';
import { useTheme } from '../../../shared/styles/theme';
import { fontSize } from '../../../shared/styles/tokens';

const LINE_HEIGHT = 28;
const REGULAR_FONT = 'PretendardJP-Regular';
const STRONG_STYLE = { fontFamily: 'PretendardJP-SemiBold', fontWeight: 'normal' };
const FONT_FAMILIES = [REGULAR_FONT, STRONG_STYLE.fontFamily];
const LIST_STYLE = { marginVertical: 0, paddingLeft: 30 };
const RENDERER_PROPS = { ul: { markerBoxStyle: { paddingRight: 8 } } };
const TAG_STYLES = {
  p: { marginVertical: 0, minHeight: LINE_HEIGHT },
  h2: { ...STRONG_STYLE, fontSize: fontSize.title, marginTop: 12, marginBottom: 4 },
  h3: { ...STRONG_STYLE, fontSize: fontSize.heading, marginTop: 8, marginBottom: 0 },
  strong: STRONG_STYLE,
  ul: LIST_STYLE,
  ol: LIST_STYLE,
};

function PhotoRenderer({ tnode }) {
  const { t } = useTranslation('notes');
  const { fileStorage } = useServices();
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  const [isMissing, setIsMissing] = useState(false);
  // A trashed note can refer to a photo that was deleted forever by way of another note.
  if (isMissing) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t('editor.photo')}
      className="my-2 overflow-hidden rounded-thumbnail bg-surfaceMuted"
      style={{ aspectRatio }}
    >
      <Image
        source={{ uri: fileStorage.getUri(getPhotoPath(tnode.attributes['data-photo-id'])) }}
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        onError={() => setIsMissing(true)}
      />
    </View>
  );
}

function ListRenderer(props) {
  const { tnode, InternalRenderer } = props;
  if (tnode.attributes['data-type'] === 'taskList')
    return <TChildrenRenderer tchildren={tnode.children} />;
  return <InternalRenderer {...props} />;
}

function ListItemRenderer({ TDefaultRenderer, ...props }) {
  const { attributes, children } = props.tnode;
  if (attributes['data-type'] !== 'taskItem') return <TDefaultRenderer {...props} />;
  const isChecked = attributes['data-checked'] === 'true';
  return (
    <View
      accessible
      role="checkbox"
      aria-checked={isChecked}
      aria-disabled
      className="flex-row gap-2.5 py-0.5"
    >
      <View className="pt-[3px]">
        <Icon icon={isChecked ? SquareCheck : Square} color="accent" />
      </View>
      <View className="flex-1">
        <TChildrenRenderer tchildren={children} />
      </View>
    </View>
  );
}

const RENDERERS = { img: PhotoRenderer, ul: ListRenderer, li: ListItemRenderer };

/** Shows a note's body read-only, as native views. */
export function NoteBodyPreview({ bodyHtml, contentWidth }) {
  const { colors } = useTheme();
  const source = useMemo(() => ({ html: parseNoteHtml(bodyHtml).html }), [bodyHtml]);
  const baseStyle = useMemo(
    () => ({
      color: colors.text,
      fontFamily: REGULAR_FONT,
      fontSize: fontSize.body,
      lineHeight: LINE_HEIGHT,
    }),
    [colors],
  );
  if (source.html === '') return null;
  return (
    <RenderHTML
      source={source}
      contentWidth={contentWidth}
      baseStyle={baseStyle}
      tagsStyles={TAG_STYLES}
      systemFonts={FONT_FAMILIES}
      renderers={RENDERERS}
      renderersProps={RENDERER_PROPS}
    />
  );
}
