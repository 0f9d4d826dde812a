import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { PageHeading } from '../../components/layout/PageHeading';
import { Card } from '../../components/ui/Card';
import { Tag, TagGroup } from '../../components/ui/Tag';
import { Text } from '../../components/ui/Text';
import { formatCount, formatNumber, joinDetails } from '../../lib/format';
import {
  describeAdditions,
  getSourceLabel,
  hasAdditions,
} from '../../lib/imports';
import { QUESTION_TEXTS } from './questionTexts';

function Count({ label, count, color }) {
  return (
    <View accessible aria-label={`${label}: ${count}`} style={styles.count}>
      <Text variant="sectionTitle" color={count > 0 ? color : 'textSecondary'}>
        {formatNumber(count)}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </View>
  );
}

function getHeading(counts) {
  if (hasAdditions(counts)) {
    return {
      title: 'Ready to import',
      description: `This adds ${describeAdditions(counts)}, with nothing posted to your friends' feeds.`,
    };
  }
  return {
    title: 'Nothing new here',
    description:
      counts.existing > 0
        ? 'Everything we can import from this file is already in your history.'
        : 'This file has no rows that we can import.',
  };
}

/** Returns the answers and inferences with which the file was read. */
function describeOptions(options) {
  return Object.entries(QUESTION_TEXTS)
    .filter(([option]) => option in options)
    .map(([option, { formatAnswer }]) => formatAnswer(options[option]));
}

export function PreviewSummary({ preview, fileName }) {
  const { format, counts, options, notices } = preview;
  const newCount = counts.newItems + counts.newVenues;
  return (
    <View style={styles.summary}>
      <PageHeading
        overline={joinDetails(getSourceLabel(format), fileName)}
        {...getHeading(counts)}
      />
      <Card style={styles.counts}>
        <Count label="Matched" count={counts.matched} color="success" />
        <Count label="New" count={newCount} color="accent" />
        <Count label="Already there" count={counts.existing} />
        <Count label="Skipped" count={counts.skipped} color="danger" />
      </Card>
      <TagGroup>
        {describeOptions(options).map(label => (
          <Tag key={label} label={label} />
        ))}
        {notices.length > 0 && (
          <Tag
            icon={Info}
            color="warning"
            label={`${formatCount(notices.length, 'note')} below`}
          />
        )}
      </TagGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  count: { alignItems: 'center', flexGrow: 1 },
});
