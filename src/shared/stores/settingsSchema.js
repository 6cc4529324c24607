import { themes } from '../styles/tokens';

export const THEME_NAMES = Object.keys(themes);
export const CALENDAR_STYLES = [
  'standard',
  'lightFill',
  'outlined',
  'ruledGrid',
  'highlight',
  'minimal',
  'notebook',
  'photo',
];
export const WEEK_STARTS = [0, 1];
export const LANGUAGE_OPTIONS = ['device', 'ja', 'en'];

function buildButtonLayout(ids) {
  return ids.map((id) => ({ id, visible: true }));
}

export const DEFAULT_SETTINGS = {
  theme: 'light',
  calendarStyle: 'standard',
  weekStart: 0,
  holidayCountry: 'JP',
  showRokuyo: true,
  language: 'device',
  homeButtons: buildButtonLayout(['today', 'search', 'media', 'trash']),
  editorButtons: buildButtonLayout(['camera', 'library', 'draw', 'reminder', 'delete']),
};

function parseOption(options, value) {
  return options.includes(value) ? value : undefined;
}

/** Keeps the stored order, drops unknown and repeated ids, and appends missing buttons. */
function parseButtonLayout(defaultLayout, value) {
  if (!Array.isArray(value)) return undefined;
  const layout = new Map();
  for (const button of [...value, ...defaultLayout]) {
    if (defaultLayout.some(({ id }) => id === button?.id) && !layout.has(button.id)) {
      layout.set(button.id, { id: button.id, visible: button.visible !== false });
    }
  }
  const buttons = [...layout.values()];
  return buttons.some((button) => button.visible) ? buttons : undefined;
}

// Each parser returns undefined for an invalid value.
const SETTING_PARSERS = {
  theme: (value) => parseOption(THEME_NAMES, value),
  calendarStyle: (value) => parseOption(CALENDAR_STYLES, value),
  weekStart: (value) => parseOption(WEEK_STARTS, value),
  holidayCountry: (value) =>
    typeof value === 'string' && /^[A-Z]{2}$/.test(value) ? value : undefined,
  showRokuyo: (value) => parseOption([true, false], value),
  language: (value) => parseOption(LANGUAGE_OPTIONS, value),
  homeButtons: (value) => parseButtonLayout(DEFAULT_SETTINGS.homeButtons, value),
  editorButtons: (value) => parseButtonLayout(DEFAULT_SETTINGS.editorButtons, value),
};

/** Returns the valid settings in `candidate`, which may be any value. */
export function pickValidSettings(candidate) {
  const entries = Object.entries(SETTING_PARSERS)
    .map(([key, parseSetting]) => [key, parseSetting(candidate?.[key])])
    .filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries);
}
