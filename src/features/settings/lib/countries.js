import { normalizeSearchText, splitSearchTerms } from '../../../shared/lib/searchText';
import countries from '../../almanac/data/holidayCountries.json';

function removeLatinDiacritics(text) {
  return text.normalize('NFD').replace(/[\u0300-\u036F]/g, '');
}

export function getCountryName(code, language) {
  return countries.find((country) => country.code === code)?.[language] ?? code;
}

/** Returns every country as `{code, ja, en}`: `pinnedCodes` first, each part in name order. */
export function listCountries(language, pinnedCodes) {
  const collator = new Intl.Collator(language);
  const getRank = ({ code }) => (pinnedCodes.includes(code) ? 0 : 1);
  return [...countries].sort(
    (first, second) =>
      getRank(first) - getRank(second) || collator.compare(first[language], second[language]),
  );
}

/** Keeps the `candidates` that have every term of `query` in their code or in either name. */
export function filterCountries(candidates, query) {
  const terms = splitSearchTerms(removeLatinDiacritics(query));
  return candidates.filter(({ code, ja, en }) => {
    const text = normalizeSearchText(removeLatinDiacritics(`${code} ${ja} ${en}`));
    return terms.every((term) => text.includes(term));
  });
}
