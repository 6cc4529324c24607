import '../global.css';

import { Platform } from 'react-native';

// Each side imports modules that fail to load on the other.
if (Platform.OS === 'web') {
  require('./browser/startInBrowser').startInBrowser();
} else {
  require('./phone/startOnPhone').startOnPhone();
}
