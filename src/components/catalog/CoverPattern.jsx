import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

const MIRROR_TRANSFORM = 'translate(100 0) scale(-1 1)';

/** Draws `design`, the result of getCoverDesign, over its parent. */
export function CoverPattern({ design, size }) {
  const { paths, palette, isMirrored } = design;
  const { strokeWidth } = paths;
  const getPaint = color =>
    strokeWidth
      ? { fill: 'none', stroke: color, strokeWidth }
      : { fill: color };
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 100 100"
      style={styles.pattern}
    >
      <G transform={isMirrored ? MIRROR_TRANSFORM : undefined}>
        <Path d={paths.primary} {...getPaint(palette.primary)} />
        <Path d={paths.secondary} {...getPaint(palette.secondary)} />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  pattern: { position: 'absolute' },
});
