// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { AppState } from 'react-native';

import { resources } from './resources';
import { UserFacingError } from '../lib/errors';
import { getSettings, useSettingsStore } from '../stores/settingsStore';

const NAMESPACES = Object.keys(resources.en);

function resolveLanguage() {
  const { language } = getSettings();
  if (language !== 'device') return language;
  return getLocales().find(({ languageCode }) => languageCode in resources)?.languageCode ?? 'en';
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: resolveLanguage(),
  fallbackLng: 'en',
  ns: NAMESPACES,
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

function applyLanguage() {
  const language = resolveLanguage();
  if (language !== i18n.language) i18n.changeLanguage(language);
}

useSettingsStore.subscribe(applyLanguage);
// Android keeps the app running when the device language changes.
AppState.addEventListener('change', applyLanguage);

/** Returns the text that tells the user about `error`. */
export function getErrorMessage(error, fallbackMessage = i18n.t('errors.unexpected')) {
  if (!(error instanceof UserFacingError)) return fallbackMessage;
  return i18n.t(`errors.${error.code}`, {
    ns: NAMESPACES,
    replace: error.details,
    defaultValue: fallbackMessage,
  });
}
