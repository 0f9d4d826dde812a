import { CoverRail, CoverTile } from '../../components/catalog/CoverRail';
import { ConcertRow } from '../../components/concerts/ConcertRow';
import { Section } from '../../components/layout/Section';
import { LogRow } from '../../components/logs/LogRow';
import { Text } from '../../components/ui/Text';
import { UserListCard } from '../../components/users/UserListCard';

/**
 * The non-empty sections of a Profile. `navigationHandlers` are `openOnRepeat`, `openDiary`, `openLists`
 * and `openConcerts`. `onRepeatHint` is the text of an empty On repeat section.
 */
export function ProfileSections({ profile, navigationHandlers, onRepeatHint }) {
  const { onRepeat, recentLogs, lists, recentConcerts } = profile;
  const hasOnRepeat = onRepeat.length > 0;
  return (
    <>
      {(hasOnRepeat || !!onRepeatHint) && (
        <Section
          title="On repeat"
          link={{ label: 'See all', onPress: navigationHandlers.openOnRepeat }}
        >
          {hasOnRepeat ? (
            <CoverRail>
              {onRepeat.map(item => (
                <CoverTile key={item.id} item={item} />
              ))}
            </CoverRail>
          ) : (
            <Text color="textSecondary">{onRepeatHint}</Text>
          )}
        </Section>
      )}
      {recentLogs.length > 0 && (
        <Section
          title="Recent logs"
          link={{ label: 'Diary', onPress: navigationHandlers.openDiary }}
        >
          {recentLogs.map(log => (
            <LogRow key={log.id} log={log} />
          ))}
        </Section>
      )}
      {lists.length > 0 && (
        <Section
          title="Lists"
          link={{ label: 'See all', onPress: navigationHandlers.openLists }}
        >
          {lists.map(list => (
            <UserListCard key={list.id} list={list} />
          ))}
        </Section>
      )}
      {recentConcerts.length > 0 && (
        <Section
          title="Recent shows"
          link={{ label: 'See all', onPress: navigationHandlers.openConcerts }}
        >
          {recentConcerts.map(concert => (
            <ConcertRow key={concert.id} concert={concert} />
          ))}
        </Section>
      )}
    </>
  );
}
