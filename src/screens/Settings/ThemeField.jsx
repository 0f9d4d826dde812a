import { FormField } from '../../components/form/FormField';
import { ChipTabs } from '../../components/ui/ChipTabs';
import { useThemePreference } from '../../theme/ThemeProvider';

const THEME_OPTIONS = [
  { value: 'auto', label: 'Auto' },
  { value: 'light', label: 'Paper' },
  { value: 'dark', label: 'Night' },
  { value: 'rose', label: 'Rose' },
];

export function ThemeField() {
  const { preference, setPreference } = useThemePreference();
  return (
    <FormField label="Appearance">
      <ChipTabs
        options={THEME_OPTIONS}
        value={preference}
        onChange={setPreference}
      />
    </FormField>
  );
}
