import { StyleSheet, View } from 'react-native';
import {
  CONCERT_TYPE_LABELS,
  describeConcert,
  getConcertPalette,
  getConcertTitle,
} from '../../lib/concerts';
import { formatDate } from '../../lib/dates';
import { joinDetails } from '../../lib/format';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { fonts } from '../../theme/typography';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TicketStub } from './TicketStub';

/**
 * A concert drawn as a ticket, with `children` beneath its text. It is a button when it
 * has `onPress`. `notchColor` is the key of the theme color behind the ticket.
 */
export function ConcertCard({
  concert,
  dateLabel = formatDate(concert.attendedOn),
  description = describeConcert(concert),
  isLarge = false,
  notchColor = 'background',
  onPress,
  style,
  children,
}) {
  const { colors } = useTheme();
  const { background, text: color } = getConcertPalette(concert);
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.ticket, { backgroundColor: background }, style]}
    >
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.border,
          { borderColor: colors.border },
        ]}
      />
      <View style={[styles.body, isLarge && styles.largeBody]}>
        <Text variant="label" style={{ color }}>
          {joinDetails(CONCERT_TYPE_LABELS[concert.type], dateLabel)}
        </Text>
        <Text
          numberOfLines={isLarge ? undefined : 2}
          style={[styles.title, isLarge && styles.largeTitle, { color }]}
        >
          {getConcertTitle(concert)}
        </Text>
        {!!description && (
          <Text
            variant="caption"
            numberOfLines={isLarge ? undefined : 3}
            style={{ color }}
          >
            {description}
          </Text>
        )}
        {children}
      </View>
      <TicketStub
        rating={concert.experienceRating}
        color={color}
        notchColor={notchColor}
      />
    </Container>
  );
}

const styles = StyleSheet.create({
  ticket: {
    borderRadius: radii.card,
    flexDirection: 'row',
    overflow: 'hidden',
  },
  // Separates a dark ticket from a dark background.
  border: { borderRadius: radii.card, borderWidth: 1 },
  body: {
    flex: 1,
    gap: 3,
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 13,
  },
  largeBody: { paddingHorizontal: 18, paddingVertical: 20 },
  title: {
    fontFamily: fonts.bold,
    fontSize: 20,
    letterSpacing: -0.3,
    lineHeight: 25,
  },
  largeTitle: {
    fontSize: 28,
    letterSpacing: -0.6,
    lineHeight: 33,
    marginTop: 22,
  },
});
