import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { CoverFan } from '../../components/catalog/CoverFan';
import { PageHeading } from '../../components/layout/PageHeading';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { Avatar } from '../../components/users/Avatar';
import { useOpenUser } from '../../hooks/useOpenUser';
import { formatIsoDate, formatRelativeDate } from '../../lib/dates';
import { joinDetails } from '../../lib/format';
import { describeList, summarizeList } from '../../lib/lists';
import { selectItemSummaries } from '../../store/logs';

/** Returns "you've logged 14 of 20", or null for a list without catalog items. */
function describeProgress(entries, itemSummaries) {
  if (!entries[0]?.item) {
    return null;
  }
  const loggedEntries = entries.filter(entry => itemSummaries.has(entry.refId));
  return `you've logged ${loggedEntries.length} of ${entries.length}`;
}

export function ListHero({ list, author, covers }) {
  const openUser = useOpenUser();
  const itemSummaries = useSelector(selectItemSummaries);
  const updateDate = formatRelativeDate(formatIsoDate(list.updatedAt));
  return (
    <View style={styles.hero}>
      {covers.length > 0 && <CoverFan items={covers} />}
      <PageHeading
        align="center"
        overline={joinDetails(
          describeList(summarizeList(list)),
          `Updated ${updateDate}`,
        )}
        title={list.title}
      />
      <Touchable
        role="link"
        onPress={() => openUser(author)}
        style={styles.byline}
      >
        <Avatar user={author} size={24} />
        <Text variant="caption" color="textSecondary" style={styles.author}>
          {joinDetails(
            author.displayName,
            describeProgress(list.entries, itemSummaries),
          )}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 10, paddingTop: 12 },
  byline: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    marginVertical: -10,
    paddingVertical: 10,
  },
  author: { flexShrink: 1 },
});
