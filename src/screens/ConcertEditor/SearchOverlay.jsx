import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../components/form/SearchField';
import { Screen } from '../../components/layout/Screen';
import { useBackButton } from '../../hooks/useBackButton';
import { PAGE_GUTTER } from '../../theme/metrics';

/** A search field above `children`. It covers the editor, which keeps its values and scroll position. */
export function SearchOverlay({
  title,
  footer,
  onClose,
  children,
  ...fieldProps
}) {
  const navigation = useNavigation();
  useBackButton(useIsFocused() ? onClose : undefined);

  // The back swipe of iOS would close the editor beneath the overlay.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  return (
    <View onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <Screen title={title} footer={footer} onDismiss={onClose}>
        <View style={styles.field}>
          <SearchField autoFocus autoCapitalize="words" {...fieldProps} />
        </View>
        {children}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingBottom: 8, paddingHorizontal: PAGE_GUTTER },
});
