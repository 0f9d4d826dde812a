import { PageHeading } from '../../components/layout/PageHeading';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { formatCount, joinDetails } from '../../lib/format';

export function getGroupTitle({ pairs, theirList }, group) {
  const picks =
    pairs.length > 0 ? formatCount(pairs.length, 'pick') : 'No picks';
  const titles = {
    pairs: `${picks} in common`,
    onlyTheirs: `Only on ${theirList.user.displayName}'s list`,
    onlyYours: 'Only on yours',
  };
  return titles[group];
}

export function ComparisonHeading({ comparison, group }) {
  const { yourList, theirList, privateCount } = comparison;
  return (
    <>
      <PageHeading
        overline={joinDetails(yourList.title, theirList.title)}
        title={getGroupTitle(comparison, group)}
        description={
          privateCount > 0 &&
          `Not counting ${formatCount(privateCount, 'private show')} on their list`
        }
      />
      <OfflineNotice message="You're offline. Showing what loaded last." />
    </>
  );
}
