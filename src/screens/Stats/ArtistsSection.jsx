import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { CoverArt } from '../../components/catalog/CoverArt';
import { CoverRail } from '../../components/catalog/CoverRail';
import { Section } from '../../components/layout/Section';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { formatCount } from '../../lib/format';

const TILE_SIZE = 88;

/** The artists of `ranking`, each with its count of `unit` in `year`. Renders nothing without any. */
export function ArtistsSection({ title, ranking, year, unit }) {
  const navigation = useNavigation();
  if (ranking.length === 0) {
    return null;
  }

  function openArtist(artist) {
    if (artist.id) {
      navigation.push('ItemDetail', { itemId: artist.id });
    } else {
      navigation.push('Diary', { artistFilter: { name: artist.title, year } });
    }
  }

  return (
    <Section title={title}>
      <CoverRail>
        {ranking.map(({ key, artist, count }) => (
          <Touchable
            key={key}
            onPress={() => openArtist(artist)}
            style={styles.tile}
          >
            <CoverArt item={artist} size={TILE_SIZE} style={styles.cover} />
            <Text variant="control" align="center" numberOfLines={1}>
              {artist.title}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {formatCount(count, unit)}
            </Text>
          </Touchable>
        ))}
      </CoverRail>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE },
  cover: { marginBottom: 6 },
});
