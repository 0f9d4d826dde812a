const VISIBILITIES_STRICTEST_FIRST = ['private', 'followers', 'public'];

/** Ignores undefined `visibilities`. */
export function getStrictestVisibility(...visibilities) {
  return VISIBILITIES_STRICTEST_FIRST.find(visibility =>
    visibilities.includes(visibility),
  );
}
