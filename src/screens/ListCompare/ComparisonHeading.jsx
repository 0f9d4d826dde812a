import { PageHeading } from '../../components/layout/PageHeading';
import { OfflineCacheNotice } from '../../components/states/OfflineNotice';
import { formatCount, joinDetails } from '../../lib/format';

export function getGroupTitle({ pairs, otherList }, group) {
  const countLabel =
    pairs.length > 0 ? formatCount(pairs.length, 'pick') : 'No picks';
  const titles = {
    pairs: `${countLabel} in common`,
    otherOnly: `Only on ${otherList.user.displayName}'s list`,
    viewerOnly: 'Only on yours',
  };
  return titles[group];
}

export function ComparisonHeading({ comparison, group }) {
  const { viewerList, otherList, privateCount } = comparison;
  return (
    <>
      <PageHeading
        overline={joinDetails(viewerList.title, otherList.title)}
        title={getGroupTitle(comparison, group)}
        description={
          privateCount > 0 &&
          `Not counting ${formatCount(privateCount, 'private show')} on their list`
        }
      />
      <OfflineCacheNotice />
    </>
  );
}
