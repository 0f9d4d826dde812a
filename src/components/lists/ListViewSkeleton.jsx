import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/metrics';
import { RowsSkeleton, SkeletonBlock } from '../states/Skeleton';

export function ListViewSkeleton() {
  const hero = (
    <View style={styles.hero}>
      <SkeletonBlock width={124} height={124} borderRadius={radii.coverLarge} />
      <SkeletonBlock width="60%" height={32} />
      <SkeletonBlock width="40%" height={14} />
    </View>
  );
  return <RowsSkeleton header={hero} />;
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 14, paddingBottom: 22 },
});
