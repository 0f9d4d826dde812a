import CloudOff from 'lucide-react-native/icons/cloud-off';
import truncate from 'lodash/truncate';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/connectivitySlice';
import { ScreenList } from '../layout/ScreenList';
import { EmptyState } from '../states/EmptyState';
import { Notice } from '../states/Notice';
import { RowsSkeleton } from '../states/Skeleton';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';

function LocalSearchNotice({ subject }) {
  const cause = useSelector(selectIsOnline)
    ? "The catalog didn't answer."
    : "You're offline.";
  return (
    <Notice
      icon={CloudOff}
      message={`${cause} Searching ${subject} on this phone.`}
    />
  );
}

function NoResults({ icon, kind, query, isLocal, actions, onAddItem }) {
  return (
    <EmptyState
      icon={icon}
      title={`No ${kind}s called “${truncate(query.trim())}”`}
      message={
        isLocal
          ? "Add it yourself now. It syncs when you're back online."
          : 'Check the spelling, or add it yourself.'
      }
    >
      {actions}
      <Button label="Add it yourself" onPress={onAddItem} />
    </EmptyState>
  );
}

function AddItemFooter({ onAddItem }) {
  return (
    <View style={styles.footer}>
      <Divider />
      <View style={styles.prompt}>
        <Text variant="caption" color="textSecondary" style={styles.question}>
          Not the one you mean?
        </Text>
        <Button
          isCompact
          variant="outline"
          label="Add it yourself"
          onPress={onAddItem}
        />
      </View>
    </View>
  );
}

/**
 * The results of `search`, a search hook's result, with their states. `idleContent` shows while
 * `query` is blank and there are no results. `subject` is the user's word for what is searched,
 * and `kind` for one result. `noResultsActions` are shown above "Add it yourself" when nothing matches.
 */
export function SearchResults({
  search: { items, isLoading, isLocal },
  query,
  subject,
  kind,
  icon,
  hasRoundCovers,
  header,
  footer,
  idleContent,
  noResultsActions,
  renderItem,
  onAddItem,
}) {
  const hasQuery = query.trim() !== '';
  const hasAddItemFooter =
    onAddItem && hasQuery && (isLoading || items.length > 0);

  function renderEmptyContent() {
    if (!hasQuery) {
      return idleContent;
    }
    if (isLoading) {
      return <RowsSkeleton isRound={hasRoundCovers} />;
    }
    return (
      onAddItem && (
        <NoResults
          icon={icon}
          kind={kind}
          query={query}
          isLocal={isLocal}
          actions={noResultsActions}
          onAddItem={onAddItem}
        />
      )
    );
  }

  return (
    <ScreenList
      data={items}
      renderItem={renderItem}
      header={
        <>
          {header}
          {isLocal && <LocalSearchNotice subject={subject} />}
        </>
      }
      empty={renderEmptyContent()}
      footer={
        <>
          {footer}
          {hasAddItemFooter && <AddItemFooter onAddItem={onAddItem} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: 12, marginTop: 12 },
  prompt: { alignItems: 'center', flexDirection: 'row', gap: 8 },
  question: { flex: 1 },
});
