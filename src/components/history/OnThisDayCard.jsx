import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useToday } from '../../hooks/useToday';
import { getConcertCover, getConcertTitle } from '../../lib/concerts';
import { formatAnniversary, pickFeaturedEntry } from '../../lib/onThisDay';
import { selectAnniversaryEntries } from '../../store/history';
import { CoverArt } from '../catalog/CoverArt';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

function describeEntry({ kind, post }) {
  if (kind === 'concert') {
    return {
      cover: getConcertCover(post),
      title: `${getConcertTitle(post)} at ${post.venue.name}`,
      detailRoute: ['ConcertDetail', { concertId: post.id }],
    };
  }
  const { title, artistName } = post.item;
  return {
    cover: post.item,
    title: artistName ? `${title} by ${artistName}` : title,
    detailRoute: ['LogDetail', { logId: post.id }],
  };
}

/** Renders nothing when the user has no entry on today's date in an earlier year. */
export function OnThisDayCard() {
  const navigation = useNavigation();
  const today = useToday();
  const entries = useSelector(state => selectAnniversaryEntries(state, today));
  if (entries.length === 0) {
    return null;
  }
  const featuredEntry = pickFeaturedEntry(entries);
  const { cover, title, detailRoute } = describeEntry(featuredEntry);
  const otherEntryCount = entries.length - 1;
  const route = otherEntryCount > 0 ? ['OnThisDay'] : detailRoute;

  return (
    <Card
      background="accentSurface"
      onPress={() => navigation.push(...route)}
      style={styles.card}
    >
      <CoverArt item={cover} size={48} />
      <View style={styles.text}>
        <Text variant="label" color="accent">
          {formatAnniversary(featuredEntry.date, today)}
        </Text>
        <Text variant="cardTitle" numberOfLines={2}>
          {title}
        </Text>
        {otherEntryCount > 0 && (
          <Text variant="caption" color="textSecondary">
            {`and ${otherEntryCount} more on this day`}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', borderWidth: 0, flexDirection: 'row', gap: 12 },
  text: { flex: 1, gap: 1 },
});
