import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { CoverArt } from '../../components/catalog/CoverArt';
import {
  CoverRail,
  TileText,
  useTileSize,
} from '../../components/catalog/CoverRail';
import { Section } from '../../components/layout/Section';
import { Touchable } from '../../components/ui/Touchable';
import { formatCount } from '../../lib/format';

const TILE_SIZE = 88;

/** The artists of `ranking`, each with its count of `unit` in `year`. Renders nothing without any. */
export function ArtistsSection({ title, ranking, year, unit }) {
  const navigation = useNavigation();
  const tileSize = useTileSize(TILE_SIZE);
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
            style={{ width: tileSize }}
          >
            <CoverArt item={artist} size={tileSize} style={styles.cover} />
            <TileText item={artist} caption={formatCount(count, unit)} />
          </Touchable>
        ))}
      </CoverRail>
    </Section>
  );
}

const styles = StyleSheet.create({
  cover: { marginBottom: 6 },
});
