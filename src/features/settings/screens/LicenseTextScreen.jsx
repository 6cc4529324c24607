import { ScrollView } from 'react-native';

import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { Screen } from '../../../shared/components/Screen';
import { Typography } from '../../../shared/components/Typography';
import licenses from '../generated/licenses.json';

export function LicenseTextScreen({ route }) {
  const { name, paragraphIndexes } = route.params;
  return (
    <Screen background="surface">
      <NavigationHeader title={name} />
      <ScrollView contentContainerClassName="gap-3 px-screenMargin pb-6 pt-1">
        {paragraphIndexes.map((paragraphIndex, index) => (
          <Typography key={index} variant="label" selectable>
            {licenses.paragraphs[paragraphIndex]}
          </Typography>
        ))}
      </ScrollView>
    </Screen>
  );
}
