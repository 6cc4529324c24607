import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { TrashRow } from './TrashRow';
import { Chip } from '../../../shared/components/Chip';
import { PhotoThumbnail } from '../../../shared/components/PhotoThumbnail';
import { Typography } from '../../../shared/components/Typography';
import { useServices } from '../../../shared/hooks/useServices';
import { getPhotoPath } from '../../../shared/lib/photoPaths';
import { radius, spacing } from '../../../shared/styles/tokens';
import { DrawingPreview } from '../../drawing/components/DrawingPreview';
import { NoteBodyPreview } from '../../notes/components/NoteBodyPreview';
import { useTrashItemTitle } from '../hooks/useTrashItemTitle';

function EntryContent({ record, photos }) {
  return (
    <>
      {record.text ? (
        <Typography selectable className="leading-7">
          {record.text}
        </Typography>
      ) : null}
      {photos.length > 0 && (
        <View className="-m-1 flex-row flex-wrap">
          {photos.map((photo) => (
            <View key={photo.id} className="w-[33.3%] p-1">
              <PhotoThumbnail
                photoId={photo.id}
                className="aspect-square w-full rounded-thumbnail"
              />
            </View>
          ))}
        </View>
      )}
    </>
  );
}

function NoteContent({ record }) {
  const { width } = useWindowDimensions();
  return (
    <NoteBodyPreview bodyHtml={record.bodyHtml} contentWidth={width - 2 * spacing.screenMargin} />
  );
}

function PhotoContent({ record, title }) {
  const { fileStorage } = useServices();
  return (
    <>
      <Image
        accessible
        accessibilityLabel={title}
        source={{ uri: fileStorage.getUri(getPhotoPath(record.id)) }}
        cachePolicy="none"
        style={{
          width: '100%',
          aspectRatio: record.width / record.height,
          borderRadius: radius.thumbnail,
        }}
      />
      <View className="flex-row flex-wrap gap-2">
        {record.keywords.map((keyword) => (
          <Chip key={keyword} label={keyword} />
        ))}
      </View>
    </>
  );
}

function FolderContent({ notes }) {
  const { t } = useTranslation('trash');
  if (notes.length === 0) {
    return (
      <Typography variant="label" color="textMuted">
        {t('emptyFolder')}
      </Typography>
    );
  }
  return (
    <View className="overflow-hidden rounded-card border border-border">
      {notes.map((note, index) => (
        <TrashRow
          key={note.id}
          type="note"
          record={note}
          isFirst={index === 0}
          isLast={index === notes.length - 1}
        />
      ))}
    </View>
  );
}

const CONTENT_COMPONENTS = {
  entry: EntryContent,
  note: NoteContent,
  photo: PhotoContent,
  folder: FolderContent,
};

/** The read-only view of a result of getTrashedContent. */
export function TrashedContent({ type, content }) {
  const { t } = useTranslation('trash');
  const title = useTrashItemTitle(type, content.record);
  const Content = CONTENT_COMPONENTS[type];
  return (
    <ScrollView contentContainerClassName="gap-gutter px-screenMargin pb-gutter">
      <View>
        <Typography variant="caption" color="textMuted">
          {t(`types.${type}`, { count: content.notes.length })}
        </Typography>
        <Typography role="heading" variant="title">
          {title}
        </Typography>
      </View>
      <Content {...content} title={title} />
      {content.drawing && <DrawingPreview drawing={content.drawing} />}
    </ScrollView>
  );
}
