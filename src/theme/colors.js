/** Returns `hexColor` (#RRGGBB) with an alpha channel of `opacity` (0 to 1). */
export function applyOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

function defineTheme({ isDark, colors }) {
  const shadowColor = isDark ? '#00000066' : '#2A221C24';
  return {
    isDark,
    colors: {
      ...colors,
      accentFill: applyOpacity(colors.accent, 0.24),
      border: applyOpacity(colors.textPrimary, 0.11),
      fill: applyOpacity(colors.textPrimary, 0.07),
      outline: applyOpacity(colors.textPrimary, 0.24),
    },
    shadows: {
      raised: `0 1px 3px ${shadowColor}`,
      stacked: `3px 0 6px ${shadowColor}`,
      floating: `0 6px 20px ${shadowColor}`,
    },
  };
}

export const themes = {
  light: defineTheme({
    isDark: false,
    colors: {
      background: '#ECE3D5',
      surface: '#F7F0E5',
      accentSurface: '#EBD5C1',
      textPrimary: '#2A221C',
      textSecondary: '#65584C',
      accent: '#95461B',
      onAccent: '#F7F0E5',
      success: '#2A6645',
      warning: '#7A5606',
      danger: '#A33322',
    },
  }),
  dark: defineTheme({
    isDark: true,
    colors: {
      background: '#1A1612',
      surface: '#26201A',
      accentSurface: '#3E2E23',
      textPrimary: '#F0E8DC',
      textSecondary: '#ADA293',
      accent: '#E59E74',
      onAccent: '#1A1612',
      success: '#7CC79D',
      warning: '#E2B95F',
      danger: '#F0897A',
    },
  }),
  rose: defineTheme({
    isDark: false,
    colors: {
      background: '#F3E8E4',
      surface: '#FCF5F1',
      accentSurface: '#EDD6D6',
      textPrimary: '#2A1F23',
      textSecondary: '#6A565C',
      accent: '#963C55',
      onAccent: '#FCF5F1',
      success: '#2A6645',
      warning: '#7A5606',
      danger: '#A33322',
    },
  }),
};
