import { Image, StyleSheet, Text, View } from 'react-native';
import { getUserPalette } from '../../lib/coverDesign';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { fonts } from '../../theme/typography';

/** Shows the user's photo over their initial, which remains while the photo loads or fails. */
export function Avatar({ user, size = 44 }) {
  const { colors } = useTheme();
  const palette = getUserPalette(user);
  const [initial] = user.displayName.toUpperCase();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          backgroundColor: palette.background,
          borderColor: colors.fill,
          height: size,
          width: size,
        },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initial, { color: palette.text, fontSize: size * 0.4 }]}
      >
        {initial}
      </Text>
      {!!user.avatarUrl && (
        <Image
          source={{ uri: user.avatarUrl }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  initial: { fontFamily: fonts.semiBold },
});
