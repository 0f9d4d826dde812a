import { StyleSheet, View } from 'react-native';
import { fonts } from '../../theme/typography';
import { Text } from '../ui/Text';

/** The name of `user` in bold, followed by `suffix`. A long name is truncated and `suffix` moves beneath it. */
export function AuthorLine({ user, suffix, style }) {
  return (
    <View style={[styles.line, style]}>
      <Text variant="caption" numberOfLines={1} style={styles.name}>
        {user.displayName}
      </Text>
      <Text variant="caption" color="textSecondary">
        {suffix}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: 3, flexDirection: 'row', flexWrap: 'wrap' },
  name: { fontFamily: fonts.semiBold },
});
