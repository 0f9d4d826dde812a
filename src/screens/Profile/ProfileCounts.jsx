import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { formatNumber } from '../../lib/format';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';

function Count({ label, count, onPress }) {
  const isKnown = count !== undefined;
  return (
    <Touchable
      aria-label={isKnown ? `${label} ${count}` : label}
      onPress={onPress}
      style={styles.count}
    >
      <Text
        variant="sectionTitle"
        color={isKnown ? 'textPrimary' : 'textSecondary'}
      >
        {isKnown ? formatNumber(count) : '–'}
      </Text>
      <Text variant="label" color="textSecondary" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A count that `profile` lacks shows as a dash. `navigationHandlers` are those of ProfileSections. */
export function ProfileCounts({ profile, navigationHandlers }) {
  const navigation = useNavigation();
  const { id: userId, displayName } = profile;
  const openFollows = collection =>
    navigation.push('Follows', { userId, displayName, collection });
  return (
    <View style={styles.row}>
      <Count
        label="Logs"
        count={profile.logCount}
        onPress={navigationHandlers.openDiary}
      />
      <Count
        label="Shows"
        count={profile.concertCount}
        onPress={navigationHandlers.openConcerts}
      />
      <Count
        label="Followers"
        count={profile.followerCount}
        onPress={() => openFollows('followers')}
      />
      <Count
        label="Following"
        count={profile.followingCount}
        onPress={() => openFollows('following')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 12, flexDirection: 'row', flexWrap: 'wrap' },
  count: {
    alignItems: 'center',
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: '17%',
  },
  label: { letterSpacing: 0.3 },
});
