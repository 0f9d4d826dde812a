import { useSelector } from 'react-redux';
import { CountStat, RatingStat, StatCard } from '../../components/ui/StatCard';
import { selectItemSummary } from '../../store/logs';

export function ItemStats({ itemId }) {
  const summary = useSelector(state => selectItemSummary(state, itemId));
  return (
    <StatCard>
      <RatingStat label="Your rating" rating={summary?.rating} />
      <CountStat label="Plays" count={summary?.playCount ?? 0} />
    </StatCard>
  );
}
