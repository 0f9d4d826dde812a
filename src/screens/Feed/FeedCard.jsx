import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { EngagementBar } from '../../components/posts/EngagementBar';
import { PostByline } from '../../components/posts/PostByline';
import { Card } from '../../components/ui/Card';
import { Touchable } from '../../components/ui/Touchable';
import { POST_TYPES } from '../../lib/postTypes';
import { ConcertSummary, ListSummary, LogSummary } from './PostSummaries';

const SUMMARIES = {
  log: LogSummary,
  concert: ConcertSummary,
  list: ListSummary,
};

function FeedCardContent({ card, elapsedTime }) {
  const navigation = useNavigation();
  const { id, type, user } = card;
  const post = card[type];
  const postKey = { type, id };
  const { describePost, getItem, getRoute, getTitle } = POST_TYPES[type];
  const Summary = SUMMARIES[type];
  return (
    <Card style={styles.card}>
      <PostByline
        user={user}
        description={describePost(post)}
        elapsedTime={elapsedTime}
      />
      <Touchable
        onPress={() => navigation.navigate(...getRoute(id))}
        style={styles.summary}
      >
        <Summary post={post} />
      </Touchable>
      <EngagementBar
        postKey={postKey}
        engagement={card}
        item={getItem(post)}
        author={user}
        onOpenComments={() =>
          navigation.navigate('Comments', { postKey, title: getTitle(post) })
        }
      />
    </Card>
  );
}

export const FeedCard = memo(FeedCardContent);

const styles = StyleSheet.create({
  card: { gap: 12, marginVertical: 5 },
  summary: { gap: 12 },
});
