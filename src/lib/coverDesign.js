import { COVER_PATTERNS, VARIATION_COUNT } from './coverPatterns';

const NEAR_BLACK = '#1E1B1A';

const PALETTES = [
  ['#1F3A5F', '#E8B04B', '#7FA6C9', '#F6EEDF'],
  ['#A8401F', '#F2C9A0', '#2A221C', '#FBF1E2'],
  ['#23473C', '#E9D9B4', '#D9783C', '#F6EEDF'],
  ['#E5B23F', '#2A221C', '#B8452A', '#2A221C'],
  ['#4A2545', '#E98A7A', '#F2D3A7', '#FBF1E2'],
  [NEAR_BLACK, '#D9542F', '#EADFC9', '#F6EEDF'],
  ['#E7B7A6', '#8E2F3C', '#2F4858', '#2A221C'],
  ['#17616B', '#F0D9A8', '#E2704A', '#FBF1E2'],
  ['#B9C4A0', '#33452F', '#C8602F', '#22291E'],
  ['#7A1F2B', '#F0A35E', '#F3DFC4', '#FBF1E2'],
  ['#A9C3D1', '#1F3A5F', '#D9542F', '#18283D'],
  ['#3A3A78', '#F0B7B0', '#E8B04B', '#FBF1E2'],
].map(([background, primary, secondary, text]) => ({
  background,
  primary,
  secondary,
  text,
}));

// A near-black avatar is invisible on the dark theme's background.
const USER_PALETTES = PALETTES.filter(
  ({ background }) => background !== NEAR_BLACK,
);

// Changing these constants changes every generated cover.
const HASH_MULTIPLIER = 48271;
const HASH_MODULUS = 2 ** 31 - 1;

/** Returns a deterministic index below `count`. Each `property` of one `seed` gets its own index. */
function hashToIndex(seed, property, count) {
  let hash = 0;
  for (const character of `${seed.toLowerCase()}:${property}`) {
    hash = (hash * HASH_MULTIPLIER + character.codePointAt(0)) % HASH_MODULUS;
  }
  return hash % count;
}

function getSeed({ kind, title, artistName }) {
  return `${kind}:${title}:${artistName ?? ''}`;
}

/** Returns `{ background, primary, secondary, text }` for any string. */
function getPalette(seed, palettes = PALETTES) {
  return palettes[hashToIndex(seed, 'palette', palettes.length)];
}

export function getUserPalette(user) {
  return getPalette(user.handle, USER_PALETTES);
}

export function getItemPalette(item) {
  return getPalette(getSeed(item));
}

export function getCoverDesign(item) {
  const seed = getSeed(item);
  const palette = getPalette(seed);
  const drawPattern =
    COVER_PATTERNS[hashToIndex(seed, 'pattern', COVER_PATTERNS.length)];
  const isSwapped = hashToIndex(seed, 'swap', 2) === 1;
  return {
    palette: isSwapped
      ? { ...palette, primary: palette.secondary, secondary: palette.primary }
      : palette,
    paths: drawPattern(hashToIndex(seed, 'variation', VARIATION_COUNT)),
    isMirrored: hashToIndex(seed, 'mirror', 2) === 1,
  };
}
