const numberFormat = new Intl.NumberFormat('en');

export function formatNumber(value) {
  return numberFormat.format(value);
}

/** Returns "1 log" or "1,200 logs". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Returns "a, b and c". */
export function joinWords(words) {
  return [words.slice(0, -1).join(', '), words.at(-1)]
    .filter(Boolean)
    .join(' and ');
}
