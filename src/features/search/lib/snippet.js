import { normalizeSearchText } from '../../../shared/lib/searchText';

// A character with the marks that normalisation merges into it, such as ｶ and ﾞ in ｶﾞ.
const CLUSTER_PATTERN = /[^][\p{M}\uFF9E\uFF9F\u1160-\u11FF]*/gu;
const LEADING_CLUSTER_COUNT = 8;
const UNCLIPPED_CLUSTER_COUNT = 14;
const SNIPPET_CLUSTER_COUNT = 100;

/** Returns the indexes of the clusters that are part of a match. */
function findMatchedIndexes(clusters, terms) {
  const normalizedClusters = new Map(
    [...new Set(clusters)].map((cluster) => [cluster, normalizeSearchText(cluster)]),
  );
  let normalizedText = '';
  const clusterIndexes = [];
  for (const [index, cluster] of clusters.entries()) {
    normalizedText += normalizedClusters.get(cluster);
    while (clusterIndexes.length < normalizedText.length) clusterIndexes.push(index);
  }

  const matchedIndexes = new Set();
  for (const term of terms) {
    let offset = normalizedText.indexOf(term);
    while (offset >= 0) {
      clusterIndexes
        .slice(offset, offset + term.length)
        .forEach((index) => matchedIndexes.add(index));
      offset = normalizedText.indexOf(term, offset + term.length);
    }
  }
  return matchedIndexes;
}

/**
 * Returns the part of `text` around its first match of the normalised `terms`, or its start if it
 * has none, as `{text, isMatch}` segments in the original spelling.
 */
export function buildSnippet(text, terms) {
  const clusters = text.trim().replace(/\s+/g, ' ').match(CLUSTER_PATTERN) ?? [];
  const matchedIndexes = findMatchedIndexes(clusters, terms);
  const firstMatchIndex = clusters.findIndex((_, index) => matchedIndexes.has(index));
  const startIndex =
    firstMatchIndex > UNCLIPPED_CLUSTER_COUNT ? firstMatchIndex - LEADING_CLUSTER_COUNT : 0;
  const endIndex = Math.min(clusters.length, startIndex + SNIPPET_CLUSTER_COUNT);

  const segments = [];
  function appendText(part, isMatch) {
    if (segments.at(-1)?.isMatch === isMatch) segments.at(-1).text += part;
    else segments.push({ text: part, isMatch });
  }
  if (startIndex > 0) appendText('…', false);
  for (let index = startIndex; index < endIndex; index += 1) {
    appendText(clusters[index], matchedIndexes.has(index));
  }
  if (endIndex < clusters.length) appendText('…', false);
  return segments;
}
