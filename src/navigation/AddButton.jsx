import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { IconButton } from '../components/ui/IconButton';
import { useSheets } from '../hooks/useSheets';
import { AddSheet } from '../overlays/AddSheet';
import { radii, TAB_BAR_HEIGHT } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

export function AddButton() {
  const { colors, shadows } = useTheme();
  const { openSheet, getSheetProps } = useSheets();
  return (
    <>
      <IconButton
        icon={Plus}
        label="Add"
        size={26}
        color="onAccent"
        onPress={() => openSheet('add')}
        style={[
          styles.button,
          { backgroundColor: colors.accent, boxShadow: shadows.floating },
        ]}
      />
      <AddSheet {...getSheetProps('add')} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radii.round,
    height: TAB_BAR_HEIGHT,
    width: TAB_BAR_HEIGHT,
  },
});
