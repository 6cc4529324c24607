import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KeywordChips } from './KeywordChips';
import { PhotoViewer } from './PhotoViewer';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Skeleton } from '../../../shared/components/Skeleton';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';
import { useServices } from '../../../shared/hooks/useServices';
import { useTrashWithUndo } from '../../../shared/hooks/useTrashWithUndo';
import { getPhotoPath } from '../../../shared/lib/photoPaths';
import { runWithSystemInterface } from '../../../shared/lib/systemInterface';
import { showErrorToast } from '../../../shared/stores/toastStore';
import { getPhotoOwner, openOwner } from '../lib/openOwner';
import { usePhoto } from '../queries/photoQueries';

export function PhotoSkeleton() {
  return <Skeleton rowCount={1} rowClassName="h-80 rounded-card" />;
}

/** Shows one of `photoIds`, which must not be empty, starting at `initialPhotoId`. */
export function PhotoDetail({ photoIds, initialPhotoId }) {
  const { t } = useTranslation('photos');
  const { formatDate } = useDateFormat();
  const { fileStorage, sharing } = useServices();
  const navigation = useNavigation();
  const trashWithUndo = useTrashWithUndo();
  const [selection, setSelection] = useState(() => ({
    photoId: initialPhotoId,
    index: Math.max(0, photoIds.indexOf(initialPhotoId)),
  }));
  // While the selected photo is in the trash its neighbour shows, and Undo returns to it.
  const selectedIndex = photoIds.indexOf(selection.photoId);
  const index = selectedIndex >= 0 ? selectedIndex : Math.min(selection.index, photoIds.length - 1);
  const photoId = photoIds[index];
  const photoQuery = usePhoto(photoId);
  const title = photoQuery.data && formatDate(photoQuery.data.takenDate, 'fullDate');

  function selectIndex(nextIndex) {
    setSelection({ photoId: photoIds[nextIndex], index: nextIndex });
  }

  function sharePhoto() {
    const uri = fileStorage.getUri(getPhotoPath(photoId));
    runWithSystemInterface(() => sharing.shareFile(uri, 'image/jpeg')).catch(showErrorToast);
  }

  function deletePhoto() {
    selectIndex(index);
    trashWithUndo('photo', photoId);
  }

  return (
    <>
      <NavigationHeader title={title}>
        <IconButton icon={Share} label={t('detail.share')} onPress={sharePhoto} />
        <IconButton icon={Trash} label={t('detail.delete')} onPress={deletePhoto} />
      </NavigationHeader>
      <QueryContent query={photoQuery} skeleton={<PhotoSkeleton />}>
        {(photo) =>
          photo && (
            <>
              <PhotoViewer
                label={t('detail.photo', { date: title })}
                photoIds={photoIds}
                index={index}
                photoSize={{ width: photo.width, height: photo.height }}
                onIndexChange={selectIndex}
              />
              <View className="gap-3 px-screenMargin py-4">
                <KeywordChips photo={photo} />
                <Button
                  variant="outlined"
                  label={t(`detail.open.${photo.ownerType}`)}
                  onPress={() => openOwner(navigation, getPhotoOwner(photo))}
                />
              </View>
            </>
          )
        }
      </QueryContent>
    </>
  );
}
