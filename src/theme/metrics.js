export const PAGE_GUTTER = 22;
export const SECTION_GAP = 18;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 48;

export const BAR_MARGIN = 14;
export const TOP_BAR_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 58;

export const radii = {
  cover: 6,
  coverLarge: 10,
  input: 12,
  card: 16,
  sheet: 22,
  round: 999,
};
