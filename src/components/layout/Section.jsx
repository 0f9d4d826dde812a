import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';

/** A titled part of a screen. `link` is `{ label, onPress }`. */
export function Section({ title, subtitle, link, children }) {
  return (
    <View>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text role="heading" variant="sectionTitle">
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="label" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        {link && (
          <TextLink
            variant="label"
            aria-label={`${title}: ${link.label}`}
            {...link}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 16,
    marginBottom: 8,
    marginTop: 4,
  },
  titles: { flex: 1, gap: 2 },
});
