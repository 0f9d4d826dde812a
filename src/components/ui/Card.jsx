import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Touchable } from './Touchable';

/** A surface with a border. It is a button when it has `onPress`. */
export function Card({ background = 'surface', style, ...props }) {
  const { colors } = useTheme();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[
        styles.card,
        { backgroundColor: colors[background], borderColor: colors.border },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, padding: 14 },
});
