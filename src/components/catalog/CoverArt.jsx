import { memo, useState } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { getCoverDesign } from '../../lib/coverDesign';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { fonts } from '../../theme/typography';
import { CoverPattern } from './CoverPattern';

const MIN_SIZE_WITH_TITLE = 96;
const MIN_SIZE_WITH_ARTIST = 140;

function getBorderRadius(item, size) {
  if (item.kind === 'artist') {
    return size / 2;
  }
  return size >= MIN_SIZE_WITH_TITLE ? radii.coverLarge : radii.cover;
}

function CoverCaption({ item, size, color }) {
  const fontSize = size * 0.1;
  return (
    <View style={{ paddingHorizontal: size * 0.08, paddingTop: size * 0.06 }}>
      <Text
        allowFontScaling={false}
        numberOfLines={2}
        style={[styles.title, { color, fontSize, lineHeight: fontSize * 1.15 }]}
      >
        {item.title}
      </Text>
      {size >= MIN_SIZE_WITH_ARTIST && (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.artist, { color, fontSize: fontSize / 2 }]}
        >
          {item.artistName}
        </Text>
      )}
    </View>
  );
}

/** Shows `item.artUrl`, or a cover generated from `item.kind`, `item.title` and `item.artistName`. */
export const CoverArt = memo(function CoverArtImage({
  item,
  size,
  hasCaption = true,
  hasShadow = false,
  style,
}) {
  const { colors, shadows } = useTheme();
  const [failedUrl, setFailedUrl] = useState(null);
  const design = getCoverDesign(item);
  const shape = {
    borderRadius: getBorderRadius(item, size),
    height: size,
    width: size,
  };
  const isCaptionShown =
    hasCaption && item.kind !== 'artist' && size >= MIN_SIZE_WITH_TITLE;
  return (
    <View
      aria-hidden
      style={[shape, hasShadow && { boxShadow: shadows.floating }, style]}
    >
      <View
        style={[
          shape,
          styles.clip,
          { backgroundColor: design.palette.background },
        ]}
      >
        <CoverPattern design={design} size={size} />
        {isCaptionShown && (
          <CoverCaption item={item} size={size} color={design.palette.text} />
        )}
        {!!item.artUrl && item.artUrl !== failedUrl && (
          <Image
            testID="cover-image"
            source={{ uri: item.artUrl }}
            onError={() => setFailedUrl(item.artUrl)}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={[shape, styles.border, { borderColor: colors.fill }]} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  // Separates a dark cover from a dark background.
  border: { borderWidth: 1, position: 'absolute' },
  title: { fontFamily: fonts.bold, letterSpacing: -0.2 },
  artist: {
    fontFamily: fonts.medium,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});
