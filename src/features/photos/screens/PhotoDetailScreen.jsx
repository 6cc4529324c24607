import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { ThemeScope } from '../../../shared/styles/theme';
import { PhotoDetail, PhotoSkeleton } from '../components/PhotoDetail';
import { useSequencePhotoIds } from '../queries/photoQueries';

export function PhotoDetailScreen({ navigation, route }) {
  const isFocused = useIsFocused();
  const sequenceQuery = useSequencePhotoIds(route.params);
  const isEmpty = sequenceQuery.data?.length === 0;

  useEffect(() => {
    if (isEmpty && isFocused) navigation.goBack();
  }, [isEmpty, isFocused, navigation]);

  return (
    <ThemeScope name="dark" className="flex-1">
      {isFocused && <StatusBar style="light" />}
      <Screen>
        {!sequenceQuery.data && <NavigationHeader />}
        <QueryContent query={sequenceQuery} skeleton={<PhotoSkeleton />}>
          {(photoIds) =>
            !isEmpty && <PhotoDetail photoIds={photoIds} initialPhotoId={route.params.photoId} />
          }
        </QueryContent>
      </Screen>
    </ThemeScope>
  );
}
