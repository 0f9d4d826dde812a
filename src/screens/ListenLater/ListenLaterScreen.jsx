import Bookmark from 'lucide-react-native/icons/bookmark';
import { useDispatch, useSelector } from 'react-redux';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { OwnRowsFallback } from '../../components/states/OwnRowsFallback';
import { Button } from '../../components/ui/Button';
import { formatNumber, joinDetails } from '../../lib/format';
import { selectBookmarks } from '../../store/bookmarks';
import { requestSync } from '../../sync/requestSync';
import { BookmarkRow } from './BookmarkRow';

function renderBookmark({ item: bookmark }) {
  return <BookmarkRow bookmark={bookmark} />;
}

export function ListenLaterScreen({ navigation }) {
  const dispatch = useDispatch();
  const bookmarks = useSelector(selectBookmarks);
  return (
    <Screen>
      <ScreenList
        data={bookmarks}
        renderItem={renderBookmark}
        onRefresh={() => dispatch(requestSync())}
        header={
          <>
            <PageHeading
              overline={joinDetails(
                bookmarks.length > 0 &&
                  `${formatNumber(bookmarks.length)} saved`,
                'Only you see this',
              )}
              title="Listen later"
            />
            <OfflineNotice />
          </>
        }
        empty={
          <OwnRowsFallback>
            <EmptyState
              icon={Bookmark}
              title="Nothing saved yet"
              message="Tap the bookmark on anything you want to hear. It leaves this list once you log it."
            >
              <Button
                label="Find music"
                onPress={() => navigation.popTo('Tabs', { screen: 'Search' })}
              />
            </EmptyState>
          </OwnRowsFallback>
        }
      />
    </Screen>
  );
}
