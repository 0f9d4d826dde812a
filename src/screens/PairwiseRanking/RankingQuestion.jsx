import truncate from 'lodash/truncate';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CoverArt } from '../../components/catalog/CoverArt';
import { PageHeading } from '../../components/layout/PageHeading';
import { Tag } from '../../components/ui/Tag';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getEntryDisplay } from '../../lib/entryDisplay';
import { PAGE_GUTTER } from '../../theme/metrics';

const CHOICE_GAP = 16;
const MAX_COVER_SIZE = 185;

function Choice({ entry, tagLabel, onPress }) {
  const { width } = useWindowDimensions();
  const size = Math.min((width - CHOICE_GAP) / 2 - PAGE_GUTTER, MAX_COVER_SIZE);
  const { cover, title, subtitle } = getEntryDisplay(entry);
  return (
    <Touchable onPress={onPress} style={[styles.choice, { width: size }]}>
      <CoverArt item={cover} size={size} hasShadow style={styles.cover} />
      <Text variant="cardTitle" align="center" numberOfLines={2}>
        {title}
      </Text>
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        numberOfLines={2}
      >
        {entry.item?.artistName ?? subtitle}
      </Text>
      <View style={styles.tag}>
        <Tag label={tagLabel} />
      </View>
    </Touchable>
  );
}

export function RankingQuestion({ entry, otherEntry, onAnswer }) {
  const { title } = getEntryDisplay(entry);
  useAnnouncement(`${title} or ${getEntryDisplay(otherEntry).title}?`);
  return (
    <>
      <PageHeading
        align="center"
        overline={`Finding a spot for ${truncate(title)}`}
        title={'Which do you\nlove more?'}
      />
      <View style={styles.choices}>
        <Choice
          entry={entry}
          tagLabel="Ranking"
          onPress={() => onAnswer('higher')}
        />
        <Choice
          entry={otherEntry}
          tagLabel={`Now No. ${otherEntry.position}`}
          onPress={() => onAnswer('lower')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', gap: CHOICE_GAP, justifyContent: 'center' },
  choice: { alignItems: 'center', gap: 2 },
  cover: { marginBottom: 12 },
  tag: { marginTop: 'auto', paddingTop: 5 },
});
