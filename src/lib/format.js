const numberFormat = new Intl.NumberFormat('en');

export function formatNumber(value) {
  return numberFormat.format(value);
}

/** Returns "1 log" or "1,200 logs". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts` with a middle dot. The no-break space prevents a line from starting with the dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join('\u00A0· ');
}

/** Returns "a, b and c". */
export function joinWords(words) {
  return [words.slice(0, -1).join(', '), words.at(-1)]
    .filter(Boolean)
    .join(' and ');
}
