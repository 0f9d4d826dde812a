import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import { Fragment } from 'react';
import { useGetFriendReviewsInfiniteQuery } from '../../api/catalog';
import { getPagedItems } from '../../api/pagination';
import { Section } from '../../components/layout/Section';
import { ReviewRow } from '../../components/logs/ReviewRow';
import { SectionFallback } from '../../components/states/QueryFallback';
import { Divider } from '../../components/ui/Divider';

const PREVIEW_COUNT = 3;

/** The newest reviews by friends, then their ratings. Most items have none, so it has no skeleton. */
export function FriendReviews({ item }) {
  const navigation = useNavigation();
  const query = useGetFriendReviewsInfiniteQuery(item.id);
  const logs = getPagedItems(query.currentData);
  if (logs.length === 0) {
    return query.isError ? <SectionFallback query={query} /> : null;
  }
  const previewLogs = sortBy(logs, log => !log.review).slice(0, PREVIEW_COUNT);
  return (
    <Section
      title="From friends"
      link={
        logs.length > PREVIEW_COUNT && {
          label: 'See all',
          onPress: () => navigation.push('FriendReviews', { item }),
        }
      }
    >
      {previewLogs.map(log => (
        <Fragment key={log.id}>
          <Divider />
          <ReviewRow log={log} />
        </Fragment>
      ))}
    </Section>
  );
}
