import * as en from './locales/en';
import * as ja from './locales/ja';

// Each feature has one namespace, named after its directory.
export const resources = { en: { ...en }, ja: { ...ja } };
