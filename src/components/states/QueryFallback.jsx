import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/connectivitySlice';
import { Screen } from '../layout/Screen';
import { ScreenScrollView } from '../layout/ScreenScrollView';
import { LoadError } from './LoadError';
import { RowsSkeleton } from './Skeleton';

/** What to show while the RTK Query result `query` has no data: its error, or `skeleton`. */
export function QueryFallback({ query, subject, skeleton = <RowsSkeleton /> }) {
  if (query.isError) {
    return (
      <LoadError
        error={query.error}
        subject={subject}
        onRetry={query.refetch}
      />
    );
  }
  return skeleton;
}

/** A QueryFallback for a stack screen that has nothing else to show. */
export function QueryFallbackScreen(fallbackProps) {
  return (
    <Screen>
      <ScreenScrollView>
        <QueryFallback {...fallbackProps} />
      </ScreenScrollView>
    </Screen>
  );
}

/** A QueryFallback for a secondary part of a screen. Offline, the screen's notice replaces it. */
export function SectionFallback({ query, subject, isRound }) {
  const isOnline = useSelector(selectIsOnline);
  if (!isOnline || query.isUninitialized) {
    return null;
  }
  return (
    <QueryFallback
      query={query}
      subject={subject}
      skeleton={<RowsSkeleton rowCount={3} isRound={isRound} />}
    />
  );
}
