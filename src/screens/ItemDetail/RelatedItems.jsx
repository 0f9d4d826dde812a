import { StyleSheet } from 'react-native';
import { LoggableItemRow } from '../../components/catalog/LoggableItemRow';
import { ExpandableSection } from '../../components/layout/ExpandableSection';
import { Section } from '../../components/layout/Section';
import { Text } from '../../components/ui/Text';

const INITIAL_TRACK_COUNT = 20;

function TrackRow({ track: { position, ...song }, albumArtistName }) {
  return (
    <LoggableItemRow
      item={song}
      subtitle={song.artistName === albumArtistName ? null : song.artistName}
      leading={
        position && (
          <Text variant="caption" color="textSecondary" style={styles.position}>
            {position}
          </Text>
        )
      }
    />
  );
}

function renderRelease(release) {
  return <LoggableItemRow item={release} subtitle={release.year} />;
}

/** A song's album, an album's tracks, or an artist's releases. */
export function RelatedItems({ detail }) {
  const { album, tracks, releases, artistName } = detail;
  const isCompleteTrackList = tracks.some(track => track.position !== null);
  return (
    <>
      {album && (
        <Section title="From the album">
          <LoggableItemRow item={album} />
        </Section>
      )}
      <ExpandableSection
        title={isCompleteTrackList ? 'Tracks' : 'Songs from this album'}
        rows={tracks}
        hasDividers
        initialRowCount={INITIAL_TRACK_COUNT}
        renderRow={track => (
          <TrackRow track={track} albumArtistName={artistName} />
        )}
      />
      <ExpandableSection
        title="Albums"
        rows={releases.filter(({ kind }) => kind === 'album')}
        renderRow={renderRelease}
      />
      <ExpandableSection
        title="Songs"
        rows={releases.filter(({ kind }) => kind === 'song')}
        renderRow={renderRelease}
      />
    </>
  );
}

const styles = StyleSheet.create({
  position: { maxWidth: 64, minWidth: 22 },
});
