import { StyleSheet } from 'react-native';
import { fonts } from '../../theme/typography';
import { Text } from '../ui/Text';

/** The name of `user` in bold, followed by `suffix`. */
export function AuthorLine({ user, suffix, style }) {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      numberOfLines={2}
      style={style}
    >
      <Text variant="caption" style={styles.name}>
        {user.displayName}
      </Text>{' '}
      {suffix}
    </Text>
  );
}

const styles = StyleSheet.create({
  name: { fontFamily: fonts.semiBold },
});
