import { StyleSheet, View } from 'react-native';
import { CoverArt } from '../../components/catalog/CoverArt';
import { DECORATIVE_COVERS } from '../../components/catalog/decorativeCovers';
import { Fade } from '../../components/ui/Fade';
import { useTheme } from '../../theme/ThemeProvider';

const COLUMN_COUNT = 4;
const COVER_SIZE = 122;
const COVER_GAP = 10;

/** Fills the space above the sign-in form. */
export function CoverMosaic() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.mosaic}>
      <View style={styles.grid}>
        {DECORATIVE_COVERS.map(item => (
          <CoverArt key={item.title} item={item} size={COVER_SIZE} />
        ))}
      </View>
      <Fade color={colors.background} opacities={[0.6, 0.05, 0.2, 0.6, 1]} />
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: {
    alignItems: 'center',
    flexGrow: 1,
    minHeight: 130,
    overflow: 'hidden',
  },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: COVER_GAP,
    position: 'absolute',
    top: -46,
    transform: [{ rotate: '-9deg' }],
    width: COLUMN_COUNT * (COVER_SIZE + COVER_GAP),
  },
});
