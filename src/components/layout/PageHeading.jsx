import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';

const LONG_TITLE_LENGTH = 40;

export function PageHeading({ overline, title, description, align }) {
  return (
    <View style={styles.heading}>
      {!!overline && (
        <Text variant="label" color="textSecondary" align={align}>
          {overline}
        </Text>
      )}
      <Text
        role="heading"
        variant="pageTitle"
        align={align}
        style={title.length > LONG_TITLE_LENGTH && styles.longTitle}
      >
        {title}
      </Text>
      {!!description && (
        <Text color="textSecondary" align={align}>
          {description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignSelf: 'stretch', gap: 4 },
  longTitle: { fontSize: 24, letterSpacing: -0.5, lineHeight: 29 },
});
