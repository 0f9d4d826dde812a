import { StyleSheet } from 'react-native';
import { CoverArt } from '../../components/catalog/CoverArt';
import {
  CoverRail,
  useTileSize,
  useTileTextProps,
} from '../../components/catalog/CoverRail';
import { Section } from '../../components/layout/Section';
import { getEntryLabel } from '../../components/lists/EntryRow';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import { getEntryDisplay } from '../../lib/entryDisplay';
import { formatCount } from '../../lib/format';
import { getRecommender } from '../../lib/listComparison';
import { getKindNoun } from '../../lib/lists';
import { getGroupTitle } from './ComparisonHeading';

const MAX_TILE_COUNT = 10;

function EntryTile({ entry, fromUser }) {
  const openEntry = useOpenEntry(fromUser);
  const { cover, title } = getEntryDisplay(entry);
  const size = useTileSize();
  const textProps = useTileTextProps(cover);
  return (
    <Touchable
      aria-label={getEntryLabel(entry)}
      onPress={() => openEntry(entry)}
      style={[styles.tile, { width: size }]}
    >
      <CoverArt item={cover} size={size} />
      <Text variant="control" {...textProps}>
        <Text variant="control" color="accent">
          {entry.position}
        </Text>{' '}
        {title}
      </Text>
    </Touchable>
  );
}

/** The first entries of `group`, which is `viewerOnly` or `otherOnly`. */
export function EntryRail({ comparison, group, onOpenGroup }) {
  const entries = comparison[group];
  if (entries.length === 0) {
    return null;
  }
  return (
    <Section
      title={getGroupTitle(comparison, group)}
      subtitle={formatCount(
        entries.length,
        getKindNoun(comparison.otherList.kind),
      )}
      link={{ label: 'See all', onPress: () => onOpenGroup(group) }}
    >
      <CoverRail>
        {entries.slice(0, MAX_TILE_COUNT).map(entry => (
          <EntryTile
            key={entry.id}
            entry={entry}
            fromUser={getRecommender(comparison, group)}
          />
        ))}
      </CoverRail>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 6 },
});
