import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';
import { useSelector } from 'react-redux';
import {
  useGetRecipientsInfiniteQuery,
  useSendListMutation,
} from '../../api/shares';
import { PagedList } from '../../components/layout/PagedList';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { MissingListScreen } from '../../components/lists/MissingListScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { Button } from '../../components/ui/Button';
import { UserRow } from '../../components/users/UserRow';
import { useShareLink } from '../../hooks/useShareLink';
import { requestPermissionOnce } from '../../notifications/permission';
import { showErrorToast } from '../../overlays/toast';
import { useServices } from '../../services/ServicesContext';
import { selectList } from '../../store/lists';

function SendButton({ listId, recipient }) {
  const services = useServices();
  const [sendList, { isLoading }] = useSendListMutation();
  if (recipient.isShared) {
    return (
      <Button
        isCompact
        disabled
        variant="outline"
        icon={Check}
        label="Sent"
        aria-label={`Sent to ${recipient.displayName}`}
      />
    );
  }
  return (
    <Button
      isCompact
      isLoading={isLoading}
      label="Send"
      aria-label={`Send to ${recipient.displayName}`}
      onPress={() =>
        sendList({ listId, userId: recipient.id })
          .unwrap()
          .then(() => requestPermissionOnce(services), showErrorToast)
      }
    />
  );
}

/** Params: `listId`. */
export function SendListScreen({ route }) {
  const { listId } = route.params;
  const list = useSelector(state => selectList(state, listId));
  const query = useGetRecipientsInfiniteQuery(listId);
  const shareLink = useShareLink();

  if (!list) {
    return <MissingListScreen />;
  }
  return (
    <Screen dismissal="close">
      <PagedList
        query={query}
        subject="list"
        skeleton={<RowsSkeleton isRound />}
        header={
          <PageHeading
            overline={list.title}
            title="Send to a friend"
            description="Pick from the people who follow you."
          />
        }
        renderItem={({ item: recipient }) => (
          <UserRow
            user={recipient}
            action={
              // The key resets the request state when FlashList recycles the row.
              <SendButton
                key={recipient.id}
                listId={listId}
                recipient={recipient}
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon={Users}
            title="No followers yet"
            message="Send your friends a link instead, and they can follow you from there."
          >
            <Button
              label="Share a link"
              onPress={() => shareLink('list', list)}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
