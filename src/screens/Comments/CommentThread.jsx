import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useGetCommentsInfiniteQuery } from '../../api/comments';
import { isAccessError } from '../../api/errors';
import { getPagedItems } from '../../api/pagination';
import { refetchPost } from '../../api/posts';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { SectionFallback } from '../../components/states/QueryFallback';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useSheets } from '../../hooks/useSheets';
import { POST_NOUNS } from '../../lib/posts';
import { showErrorToast } from '../../overlays/toast';
import { selectIsOnline } from '../../store/connectivitySlice';
import { requestSync } from '../../sync/requestSync';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { CommentSheets } from './CommentSheets';
import { useThreadScroll } from './useThreadScroll';

/** A sent comment is appended to the last loaded page, so a later page can repeat it. */
function getComments(data) {
  return sortBy(uniqBy(getPagedItems(data), 'id'), 'createdAt');
}

function EmptyThread({ query, subject }) {
  const isOnline = useSelector(selectIsOnline);
  if (query.currentData) {
    return <Text color="textSecondary">No comments yet.</Text>;
  }
  return isOnline ? (
    <SectionFallback query={query} subject={subject} isRound />
  ) : (
    <Text color="textSecondary">Comments load when you're back online.</Text>
  );
}

function NextPageButton({ query }) {
  return (
    <Button
      variant="text"
      label="Show more comments"
      isLoading={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage().unwrap().catch(showErrorToast)}
    />
  );
}

/** A Screen of `children`, followed by a post's comments and the composer once the post `isOnServer`. */
export function CommentThread({
  postKey,
  isOnServer = true,
  inputRef,
  children,
  ...screenProps
}) {
  const dispatch = useDispatch();
  const { openSheet, getSheetProps } = useSheets();
  const [selectedComment, setSelectedComment] = useState(null);
  const query = useGetCommentsInfiniteQuery(postKey, { skip: !isOnServer });
  const { currentData } = query;
  const comments = useMemo(() => getComments(currentData), [currentData]);
  const { listRef, setIsComposing, setSentCommentId } = useThreadScroll(query);
  const isRefused = query.isError && isAccessError(query.error);

  function refreshThread() {
    if (!isOnServer) {
      return dispatch(requestSync());
    }
    return Promise.all([query.refetch(), dispatch(refetchPost(postKey))]);
  }

  function showSentComment(commentId) {
    if (currentData) {
      setSentCommentId(commentId);
    } else {
      query.refetch();
    }
  }

  function openMenu(comment) {
    setSelectedComment(comment);
    openSheet('menu');
  }

  const composer = (
    <CommentComposer
      // A link can replace the screen's post, and a draft must not move with it.
      key={postKey.id}
      postKey={postKey}
      inputRef={inputRef}
      onFocusChange={setIsComposing}
      onSent={showSentComment}
    />
  );

  return (
    <Screen footer={isOnServer && !isRefused && composer} {...screenProps}>
      <ScreenList
        ref={listRef}
        data={comments}
        renderItem={({ item: comment }) => (
          <CommentRow comment={comment} onOpenMenu={openMenu} />
        )}
        onRefresh={refreshThread}
        header={children}
        empty={
          isOnServer ? (
            <EmptyThread query={query} subject={POST_NOUNS[postKey.type]} />
          ) : null
        }
        footer={query.hasNextPage ? <NextPageButton query={query} /> : null}
      />
      {selectedComment && (
        <CommentSheets
          postKey={postKey}
          comment={selectedComment}
          openSheet={openSheet}
          getSheetProps={getSheetProps}
        />
      )}
    </Screen>
  );
}
