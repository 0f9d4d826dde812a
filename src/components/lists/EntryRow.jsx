import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import { getEntryDisplay } from '../../lib/entryDisplay';
import { fonts } from '../../theme/typography';
import { CoverArt } from '../catalog/CoverArt';
import { MediaRow } from '../ui/MediaRow';
import { Text } from '../ui/Text';
import { BlankCover } from './BlankCover';

const COVER_SIZE = 54;
const POSITION_WIDTH = 30;
const POSITION_GAP = 8;
const TEXT_GAP = 12;
const MAX_HIGHLIGHTED_POSITION = 3;

/** Returns what a screen reader says for a button that contains the EntryRow of `entry`. */
export function getEntryLabel(entry) {
  const { title, subtitle } = getEntryDisplay(entry);
  return [`No. ${entry.position}`, title, subtitle, entry.note]
    .filter(Boolean)
    .join(', ');
}

/** The position, cover, text and note of `entry`. `rowProps` are those of a MediaRow. */
export function EntryRow({ entry, ...rowProps }) {
  const { cover, title, subtitle } = getEntryDisplay(entry);
  const isHighlighted = entry.position <= MAX_HIGHLIGHTED_POSITION;
  const leading = (
    <View style={styles.leading}>
      <Text
        variant="cardTitle"
        color={isHighlighted ? 'accent' : 'textSecondary'}
        align="center"
        style={[styles.position, !isHighlighted && styles.regularPosition]}
      >
        {entry.position}
      </Text>
      {cover ? (
        <CoverArt item={cover} size={COVER_SIZE} />
      ) : (
        <BlankCover icon={Lock} size={COVER_SIZE} />
      )}
    </View>
  );
  return (
    <View style={styles.row}>
      <MediaRow
        leading={leading}
        title={title}
        subtitle={subtitle}
        {...rowProps}
      />
      {!!entry.note && (
        <Text variant="review" color="textSecondary" style={styles.note}>
          {entry.note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginLeft: -4 },
  leading: { alignItems: 'center', flexDirection: 'row', gap: POSITION_GAP },
  position: { minWidth: POSITION_WIDTH },
  regularPosition: { fontFamily: fonts.regular },
  note: {
    fontSize: 14.5,
    lineHeight: 20,
    marginBottom: 6,
    marginLeft: POSITION_WIDTH + POSITION_GAP + COVER_SIZE + TEXT_GAP,
    marginTop: -4,
  },
});
