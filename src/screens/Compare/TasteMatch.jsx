import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { PageHeading } from '../../components/layout/PageHeading';
import { ProgressRing } from '../../components/ratings/ProgressRing';
import {
  RowsSkeleton,
  Skeleton,
  SkeletonBlock,
} from '../../components/states/Skeleton';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { Avatar } from '../../components/users/Avatar';
import { formatCount } from '../../lib/format';
import { getRatingColor, MAX_RATING } from '../../lib/ratings';
import { useAccount } from '../../session/SessionContext';
import { radii } from '../../theme/metrics';

const RING_SIZE = 144;
const MIN_COMMON_COUNT = 3;

function LabeledAvatar({ user, name }) {
  return (
    <View style={styles.labeledAvatar}>
      <Avatar user={user} size={54} />
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {name}
      </Text>
    </View>
  );
}

function MatchRing({ tasteMatch }) {
  const hasMatch = tasteMatch !== null;
  const progress = hasMatch ? tasteMatch / 100 : 0;
  return (
    <ProgressRing
      label={hasMatch ? `${tasteMatch}% taste match` : 'No taste match yet'}
      progress={progress}
      size={RING_SIZE}
      strokeWidth={9}
      color={getRatingColor(progress * MAX_RATING)}
      isAnimated
    >
      <Text
        variant="sectionTitle"
        color={hasMatch ? 'textPrimary' : 'textSecondary'}
        allowFontScaling={false}
        style={styles.percentage}
      >
        {hasMatch ? `${tasteMatch}%` : '?'}
      </Text>
    </ProgressRing>
  );
}

function MissingMatchHeading({ comparison: { user, commonCount } }) {
  const navigation = useNavigation();
  return (
    <>
      <PageHeading
        align="center"
        title="Rate more items in common"
        description={`A taste match takes ${MIN_COMMON_COUNT} items you both rated. So far you have ${commonCount || 'none'}.`}
      />
      <Button
        variant="outline"
        label="See what they've logged"
        onPress={() =>
          navigation.push('UserDiary', {
            userId: user.id,
            displayName: user.displayName,
          })
        }
      />
    </>
  );
}

export function TasteMatch({ comparison }) {
  const account = useAccount();
  const { user, tasteMatch, commonCount } = comparison;
  return (
    <View style={styles.hero}>
      <View style={styles.ringRow}>
        <LabeledAvatar user={account} name="You" />
        <MatchRing tasteMatch={tasteMatch} />
        <LabeledAvatar user={user} name={user.displayName} />
      </View>
      {tasteMatch === null ? (
        <MissingMatchHeading comparison={comparison} />
      ) : (
        <PageHeading
          align="center"
          title="Taste match"
          description={`From ${formatCount(commonCount, 'item')} you both rated`}
        />
      )}
    </View>
  );
}

export function TasteMatchSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton style={styles.hero}>
        <SkeletonBlock
          width={RING_SIZE}
          height={RING_SIZE}
          borderRadius={radii.round}
        />
        <SkeletonBlock width={180} height={30} />
        <SkeletonBlock width={150} height={12} />
      </Skeleton>
      <RowsSkeleton rowCount={5} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 12 },
  ringRow: {
    alignItems: 'center',
    alignSelf: 'stretch',
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
  },
  labeledAvatar: { alignItems: 'center', flex: 1, gap: 4, maxWidth: 88 },
  percentage: { fontSize: 40, letterSpacing: -1, lineHeight: 50 },
  skeleton: { gap: 28 },
});
