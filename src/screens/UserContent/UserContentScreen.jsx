import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Repeat from 'lucide-react-native/icons/repeat';
import Ticket from 'lucide-react-native/icons/ticket';
import { useGetUserContentInfiniteQuery } from '../../api/users';
import { ItemRow } from '../../components/catalog/ItemRow';
import { ConcertRow } from '../../components/concerts/ConcertRow';
import { TicketsSkeleton } from '../../components/concerts/TicketsSkeleton';
import { PagedList } from '../../components/layout/PagedList';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { ListCardsSkeleton } from '../../components/lists/ListCardsSkeleton';
import { EmptyState } from '../../components/states/EmptyState';
import { UserListCard } from '../../components/users/UserListCard';
import { useOpenItem } from '../../hooks/useOpenItem';

function OnRepeatRow({ item }) {
  const openItem = useOpenItem();
  return <ItemRow item={item} onPress={() => openItem(item)} />;
}

const COLLECTIONS = {
  lists: {
    icon: ListOrdered,
    getTitle: name => `${name}'s lists`,
    renderItem: ({ item }) => <UserListCard list={item} />,
    skeleton: <ListCardsSkeleton />,
  },
  concerts: {
    icon: Ticket,
    getTitle: name => `${name}'s shows`,
    renderItem: ({ item }) => <ConcertRow concert={item} />,
    skeleton: <TicketsSkeleton />,
  },
  'on-repeat': {
    icon: Repeat,
    getTitle: name => `On repeat for ${name}`,
    renderItem: ({ item }) => <OnRepeatRow item={item} />,
  },
};

/** Params: `userId`, `displayName` and `collection`, a key of COLLECTIONS. */
export function UserContentScreen({ route }) {
  const { userId, displayName, collection } = route.params;
  const { icon, getTitle, ...listProps } = COLLECTIONS[collection];
  const query = useGetUserContentInfiniteQuery({ userId, collection });

  return (
    <Screen>
      <PagedList
        {...listProps}
        query={query}
        subject="profile"
        header={<PageHeading title={getTitle(displayName)} />}
        empty={
          <EmptyState
            icon={icon}
            title="Nothing here yet"
            message={`What ${displayName} adds and lets you see will show up here.`}
          />
        }
      />
    </Screen>
  );
}
