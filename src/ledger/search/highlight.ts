import { foldText } from '../../values/foldedText';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

// A character with everything that folding can merge into it: Thai sara am, combining and format
// characters, Hangul vowel and final jamo, half-width voicing marks and emoji skin tones.
const CLUSTER =
  /[^](?:\u0e4d\u0e32|\p{M}|\p{Cf}|[\u0e33\u1160-\u11ff\u314f-\u3163\uff9e\uff9f]|[\u{1f3fb}-\u{1f3ff}])*/gu;

// Both in clusters.
const EXCERPT_LENGTH = 120;
const EXCERPT_LEADING_CONTEXT = 30;

const ELLIPSIS: TextSegment = { text: '…', isMatch: false };

/** Splits `text` into clusters and marks those that overlap an occurrence of a folded term. */
function markClusters(text: string, terms: readonly string[]): TextSegment[] {
  const clusters = (text.match(CLUSTER) ?? []).map((cluster) => ({
    text: cluster,
    isMatch: false,
  }));

  // Folding changes lengths (ß becomes ss), so each folded code unit is mapped to its cluster.
  const foldCache = new Map<string, string>();
  const clusterByOffset: TextSegment[] = [];
  let foldedText = '';
  for (const cluster of clusters) {
    const foldedCluster = foldCache.get(cluster.text) ?? foldText(cluster.text);
    foldCache.set(cluster.text, foldedCluster);
    foldedText += foldedCluster;
    while (clusterByOffset.length < foldedText.length) clusterByOffset.push(cluster);
  }

  for (const term of terms) {
    let offset = foldedText.indexOf(term);
    while (offset !== -1) {
      const endOffset = offset + term.length;
      for (const cluster of clusterByOffset.slice(offset, endOffset)) cluster.isMatch = true;
      offset = foldedText.indexOf(term, endOffset);
    }
  }
  return clusters;
}

/** Returns the index shortly before the first match, at the start of a word if there is one. */
function findExcerptStart(clusters: readonly TextSegment[]): number {
  const matchIndex = clusters.findIndex((cluster) => cluster.isMatch);
  const start = matchIndex - EXCERPT_LEADING_CONTEXT;
  if (start <= 0 || clusters.length <= EXCERPT_LENGTH) return 0;
  const spaceOffset = clusters.slice(start, matchIndex).findIndex(({ text }) => text === ' ');
  return spaceOffset === -1 ? start : start + spaceOffset + 1;
}

function mergeAdjacentSegments(segments: readonly TextSegment[]): TextSegment[] {
  const mergedSegments: TextSegment[] = [];
  for (const { text, isMatch } of segments) {
    const previousSegment = mergedSegments.at(-1);
    if (previousSegment?.isMatch === isMatch) previousSegment.text += text;
    else mergedSegments.push({ text, isMatch });
  }
  return mergedSegments;
}

/**
 * Returns `text` as one line, split at the occurrences of `terms` (from `splitSearchTerms`).
 * Text longer than EXCERPT_LENGTH is reduced to an excerpt around its first match.
 */
export function highlightMatches(text: string, terms: readonly string[]): TextSegment[] {
  const clusters = markClusters(text.replace(/[ \t\r\n]+/g, ' '), terms);
  const start = findExcerptStart(clusters);
  const end = start + EXCERPT_LENGTH;
  const excerpt = clusters.slice(start, end);
  if (start > 0) excerpt.unshift(ELLIPSIS);
  if (end < clusters.length) excerpt.push(ELLIPSIS);
  return mergeAdjacentSegments(excerpt);
}
