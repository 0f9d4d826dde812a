import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CoverFan } from '../catalog/CoverFan';
import { useIsContentAreaShort } from '../layout/ContentInsetsContext';
import { IconBadge } from '../ui/IconBadge';
import { Text } from '../ui/Text';

const SHORT_WINDOW_HEIGHT = 700;
const SMALL_COVER_SIZE = 56;

/** An `illustration` with the covers of `items`. It shrinks to keep the next steps above the tab bar. */
export function CoversIllustration({ items }) {
  const size = useIsContentAreaShort() ? SMALL_COVER_SIZE : undefined;
  return <CoverFan items={items} size={size} />;
}

/** Explains why there is no content. It shows `illustration` or `icon`; `children` are the next steps. */
export function EmptyState({ icon, illustration, title, message, children }) {
  const isWindowShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  // In a short area, the icon would push the next steps under the tab bar.
  const hasIcon = !useIsContentAreaShort() || !children;
  return (
    <View style={[styles.state, isWindowShort && styles.compact]}>
      {illustration ?? (hasIcon && <IconBadge icon={icon} size={72} />)}
      <View style={styles.text}>
        <Text role="heading" variant="sectionTitle" align="center">
          {title}
        </Text>
        {!!message && (
          <Text color="textSecondary" align="center" style={styles.message}>
            {message}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 20,
    justifyContent: 'center',
    paddingVertical: 44,
  },
  compact: { gap: 14, paddingVertical: 18 },
  text: { alignItems: 'center', alignSelf: 'stretch', gap: 8 },
  message: { maxWidth: 274 },
  actions: { gap: 4, maxWidth: '100%', minWidth: 190 },
});
