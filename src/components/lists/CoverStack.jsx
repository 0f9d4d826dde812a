import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';
import { getEntryCovers } from '../../lib/entryDisplay';
import { COVER_ENTRY_COUNT } from '../../lib/lists';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { CoverArt } from '../catalog/CoverArt';
import { BlankCover } from './BlankCover';
import { LIST_KIND_ICONS } from './listKindIcons';

const OFFSET_RATIO = 0.38;

/** The first covers of the ListSummary `list`, overlapping, with the first in front. */
export function CoverStack({ list, size }) {
  const { shadows } = useTheme();
  const covers = getEntryCovers(list.coverEntries);
  const offset = size * OFFSET_RATIO;

  function renderCover(index) {
    const style = [
      styles.cover,
      {
        borderRadius: list.kind === 'artist' ? radii.round : radii.cover,
        boxShadow: shadows.stacked,
        left: index * offset,
        zIndex: COVER_ENTRY_COUNT - index,
      },
    ];
    return covers[index] ? (
      <CoverArt key={index} item={covers[index]} size={size} style={style} />
    ) : (
      <BlankCover
        key={index}
        icon={index === 0 && LIST_KIND_ICONS[list.kind]}
        size={size}
        style={style}
      />
    );
  }

  return (
    <View
      style={{ height: size, width: size + (COVER_ENTRY_COUNT - 1) * offset }}
    >
      {times(COVER_ENTRY_COUNT, renderCover)}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute' },
});
