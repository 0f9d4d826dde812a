import capitalize from 'lodash/capitalize';
import { StyleSheet, View } from 'react-native';
import { ExpandableSection } from '../../components/layout/ExpandableSection';
import { MediaRow } from '../../components/ui/MediaRow';
import { Text } from '../../components/ui/Text';
import { formatNumber, joinDetails } from '../../lib/format';

function renderAddition({ kind, title, subtitle }) {
  return (
    <MediaRow
      title={title}
      subtitle={joinDetails(capitalize(kind), subtitle)}
    />
  );
}

/** Names the items and venues that the ImportPreview `preview` would create. */
export function CatalogAdditions({ preview: { catalogAdditions, counts } }) {
  const totalCount = counts.newItems + counts.newVenues;
  if (totalCount === 0) {
    return null;
  }
  const isTruncated = catalogAdditions.length < totalCount;
  return (
    <View style={styles.section}>
      <ExpandableSection
        title="New to Earmark"
        subtitle={
          isTruncated &&
          `The first ${formatNumber(catalogAdditions.length)} of ${formatNumber(totalCount)}`
        }
        rows={catalogAdditions}
        renderRow={renderAddition}
        hasDividers
      />
      <Text variant="caption" color="textSecondary">
        These join Earmark's catalog, where everyone can find them. Who added
        them is never shown. If one should have matched, fix its spelling in
        your file first.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
});
