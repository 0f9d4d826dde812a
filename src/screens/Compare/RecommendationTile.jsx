import { StyleSheet, View } from 'react-native';
import { BookmarkButton } from '../../components/bookmarks/BookmarkButton';
import { CoverTile, useTileSize } from '../../components/catalog/CoverRail';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

/** A CoverTile with a button that saves `item` to Listen later as a recommendation by `user`. */
export function RecommendationTile({ item, user }) {
  const { colors } = useTheme();
  const tileSize = useTileSize();
  return (
    <View>
      <CoverTile item={item} fromUser={user} />
      <View style={[styles.bookmark, { top: tileSize }]}>
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.background,
            { backgroundColor: colors.surface },
          ]}
        />
        <BookmarkButton item={item} fromUser={user} size={16} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bookmark: { marginTop: -40, position: 'absolute', right: -2 },
  background: { borderRadius: radii.round, margin: 7 },
});
