import { createContext, useContext, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { tryWriteText } from '../storage/json';
import { DEVICE_KEYS } from '../storage/keys';
import { themes } from './colors';

export const ThemeContext = createContext(themes.light);
const PreferenceContext = createContext(null);

/** Returns `{ colors, shadows, isDark }`. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns `{ preference, setPreference }`. A preference is a key of `themes`, or `auto`. */
export function useThemePreference() {
  return useContext(PreferenceContext);
}

export function ThemeProvider({ children }) {
  const { storage } = useServices();
  const systemTheme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  const [preference, setPreference] = useState(
    () => storage.getItem(DEVICE_KEYS.theme) ?? 'auto',
  );

  const preferenceValue = useMemo(
    () => ({
      preference,
      setPreference(value) {
        setPreference(value);
        tryWriteText(storage, DEVICE_KEYS.theme, value);
      },
    }),
    [preference, storage],
  );

  return (
    <PreferenceContext value={preferenceValue}>
      <ThemeContext value={themes[preference] ?? systemTheme}>
        {children}
      </ThemeContext>
    </PreferenceContext>
  );
}
