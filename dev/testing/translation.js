import { createInstance } from 'i18next';

import { resources } from '../../src/shared/i18n/resources';

/** Returns `t` for `language`, for tests that run without React Native. */
export function createTranslator(language) {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: language,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}
