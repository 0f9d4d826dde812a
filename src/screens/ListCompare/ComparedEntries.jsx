import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { EntryRow } from '../../components/lists/EntryRow';
import { Text } from '../../components/ui/Text';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import { getRecommender } from '../../lib/listComparison';
import { ComparisonHeading } from './ComparisonHeading';

function getGroupEntries(comparison, group) {
  if (group !== 'pairs') {
    return comparison[group];
  }
  return comparison.pairs.map(({ viewerEntry, otherEntry }) => ({
    ...viewerEntry,
    otherPosition: otherEntry.position,
  }));
}

/** Lists every entry of one `group` of the comparison. */
export function ComparedEntries({ comparison, group }) {
  const openEntry = useOpenEntry(getRecommender(comparison, group));
  const { displayName } = comparison.otherList.user;

  function renderEntry({ item: entry }) {
    const { position, otherPosition } = entry;
    return (
      <EntryRow entry={entry} onPress={() => openEntry(entry)}>
        {group === 'pairs' && (
          <Text
            variant="control"
            color={otherPosition === position ? 'success' : 'accent'}
            numberOfLines={1}
          >
            No. {otherPosition} for {displayName}
          </Text>
        )}
      </EntryRow>
    );
  }

  return (
    <Screen>
      <ScreenList
        data={getGroupEntries(comparison, group)}
        header={<ComparisonHeading comparison={comparison} group={group} />}
        renderItem={renderEntry}
      />
    </Screen>
  );
}
