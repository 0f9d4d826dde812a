import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { FriendsRatingStat } from '../../components/ratings/FriendsRatingStat';
import { CountStat, RatingStat, StatCard } from '../../components/ui/StatCard';
import { selectArtistConcerts } from '../../store/concerts';
import { selectItemSummary } from '../../store/logs';

function ConcertCountStat({ artist }) {
  const concerts = useSelector(state => selectArtistConcerts(state, artist));
  return <CountStat label="Times seen" count={concerts.length} />;
}

export function ItemStats({ item, detail }) {
  const navigation = useNavigation();
  const summary = useSelector(state => selectItemSummary(state, item.id));
  return (
    <StatCard>
      <RatingStat label="Your rating" rating={summary?.rating} />
      <FriendsRatingStat
        detail={detail}
        onPress={() => navigation.push('FriendReviews', { item })}
      />
      <CountStat label="Plays" count={summary?.playCount ?? 0} />
      {item.kind === 'artist' && <ConcertCountStat artist={item} />}
    </StatCard>
  );
}
