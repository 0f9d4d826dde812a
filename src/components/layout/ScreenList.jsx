import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useContentPadding } from './ContentInsetsContext';
import { useScrollProps } from './ScrollPropsContext';
import { useKeyboardHeight } from './useKeyboardHeight';
import { useRefreshControl } from './useRefreshControl';

// By default FlashList scrolls past rows that are inserted at the top.
const CONTENT_POSITION_CONFIG = { disabled: true };

function getRowId(row) {
  return row.id;
}

/** The virtualized content of a Screen or TabScreen. `header`, `empty` and `footer` are elements. */
export function ScreenList({ header, empty, footer, onRefresh, ...listProps }) {
  const padding = useContentPadding();
  const paddingBottom = padding.paddingBottom + useKeyboardHeight();
  // Growing centers an EmptyState, but would separate it from a footer.
  const flexGrow = footer ? 0 : 1;
  const refreshControl = useRefreshControl(onRefresh);
  const scrollProps = useScrollProps();
  return (
    <FlashList
      keyExtractor={getRowId}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={CONTENT_POSITION_CONFIG}
      refreshControl={refreshControl}
      contentContainerStyle={{ ...padding, flexGrow, paddingBottom }}
      ListHeaderComponent={
        header && <View style={styles.header}>{header}</View>
      }
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      {...scrollProps}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingBottom: 8 },
});
