import { ScrollView, StyleSheet } from 'react-native';
import { PAGE_GUTTER } from '../../theme/metrics';

/** A horizontal ScrollView that extends through the page gutters to the screen edges. */
export function HorizontalScroller({ gap, ...scrollViewProps }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={[styles.content, { gap }]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_GUTTER },
  content: { paddingHorizontal: PAGE_GUTTER },
});
