import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CoverArt } from '../../components/catalog/CoverArt';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { Avatar } from '../../components/users/Avatar';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import { getEntryDisplay } from '../../lib/entryDisplay';
import { getChartColumns } from '../../lib/listComparison';
import { useAccount } from '../../session/SessionContext';
import { useTheme } from '../../theme/ThemeProvider';
import { useIsWindowNarrow } from '../../theme/useIsWindowNarrow';

/** With more pairs, the crossing lines are illegible. */
export const MAX_CHART_PAIR_COUNT = 6;

const ROW_HEIGHT = 58;
const COVER_SIZE = 44;
const REGULAR_LAYOUT = { hasCovers: true, linesWidth: 64, lineInset: 6 };
const COMPACT_LAYOUT = { hasCovers: false, linesWidth: 84, lineInset: 12 };

function useChartLayout() {
  const { fontScale } = useWindowDimensions();
  return {
    ...(useIsWindowNarrow() ? COMPACT_LAYOUT : REGULAR_LAYOUT),
    rowHeight: ROW_HEIGHT * Math.max(fontScale, 1),
  };
}

function ColumnHeading({ user, name, side }) {
  return (
    <View style={[styles.cell, styles[side], styles.column]}>
      <Avatar user={user} size={26} />
      <Text numberOfLines={1} style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

/** `side` is `viewerEntry` or `otherEntry`. */
function Column({ pairs, side, user }) {
  const openEntry = useOpenEntry();
  const { hasCovers, rowHeight } = useChartLayout();
  const align = side === 'viewerEntry' ? 'left' : 'right';

  function renderCell(pair) {
    const entry = pair[side];
    const { cover, title } = getEntryDisplay(entry);
    return (
      <Touchable
        key={entry.id}
        aria-label={`${title}, No. ${pair.viewerEntry.position} for you, No. ${pair.otherEntry.position} for ${user.displayName}`}
        onPress={() => openEntry(entry)}
        style={[styles.cell, styles[side], { height: rowHeight }]}
      >
        {hasCovers && <CoverArt item={cover} size={COVER_SIZE} />}
        <View style={styles.column}>
          <Text variant="control" align={align} numberOfLines={2}>
            {title}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            align={align}
            numberOfLines={1}
          >
            No. {entry.position}
          </Text>
        </View>
      </Touchable>
    );
  }

  return <View style={styles.column}>{pairs.map(renderCell)}</View>;
}

/** Connects each pair's row in `viewerOrder` to its row in `otherOrder`. */
function RankLines({ viewerOrder, otherOrder }) {
  const { colors } = useTheme();
  const { linesWidth, lineInset, rowHeight } = useChartLayout();
  const middleX = linesWidth / 2;

  function renderLine(pair, index) {
    const startY = (index + 0.5) * rowHeight;
    const endY = (otherOrder.indexOf(pair) + 0.5) * rowHeight;
    const isSamePosition =
      pair.viewerEntry.position === pair.otherEntry.position;
    return (
      <Path
        key={pair.viewerEntry.id}
        d={`M${lineInset} ${startY}C${middleX} ${startY} ${middleX} ${endY} ${linesWidth - lineInset} ${endY}`}
        fill="none"
        stroke={isSamePosition ? colors.success : colors.accent}
        strokeOpacity={isSamePosition ? 1 : 0.55}
        strokeLinecap="round"
        strokeWidth={2.4}
      />
    );
  }

  return (
    <Svg width={linesWidth} height={viewerOrder.length * rowHeight}>
      {viewerOrder.map(renderLine)}
    </Svg>
  );
}

/** Shows how the viewer and `user` order the entries that both lists have. */
export function RankChart({ pairs, user }) {
  const account = useAccount();
  const { viewerOrder, otherOrder } = getChartColumns(
    pairs,
    MAX_CHART_PAIR_COUNT,
  );
  return (
    <View>
      <View style={[styles.columns, styles.headings]}>
        <ColumnHeading side="viewerEntry" user={account} name="You" />
        <ColumnHeading side="otherEntry" user={user} name={user.displayName} />
      </View>
      <View style={styles.columns}>
        <Column side="viewerEntry" pairs={viewerOrder} user={user} />
        <RankLines viewerOrder={viewerOrder} otherOrder={otherOrder} />
        <Column side="otherEntry" pairs={otherOrder} user={user} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  headings: { marginBottom: 8 },
  cell: { alignItems: 'center', gap: 8 },
  viewerEntry: { flexDirection: 'row' },
  otherEntry: { flexDirection: 'row-reverse' },
  name: { flexShrink: 1 },
});
