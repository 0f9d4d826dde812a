import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import { BAR_MAX_FONT_SCALE } from '../../theme/typography';
import { Text } from './Text';

const CORNER_COLOR = '#E8B04B';

export function Wordmark() {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label="Earmark" style={styles.wordmark}>
      <Svg width={27} height={27} viewBox="0 0 48 48">
        <Path d="M24 2h8l14 14v8A22 22 0 1 1 24 2z" fill={colors.accent} />
        <Path d="M32 2l14 14H36a4 4 0 0 1-4-4z" fill={CORNER_COLOR} />
        <Circle cx={24} cy={24} r={4} fill={colors.onAccent} />
        <Path
          d="M24 13a11 11 0 1 0 11 11"
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={2.6}
          strokeLinecap="round"
        />
      </Svg>
      <Text variant="sectionTitle" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        earmark
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { alignItems: 'center', flexDirection: 'row', gap: 8 },
});
