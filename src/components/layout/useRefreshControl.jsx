import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { useContentPadding } from './ContentInsetsContext';

/** Returns a pull-to-refresh control that spins until `onRefresh` settles. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const { paddingTop } = useContentPadding();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        colors={[colors.accent]}
        tintColor={colors.accent}
        progressBackgroundColor={colors.surface}
        progressViewOffset={paddingTop}
      />
    )
  );
}
