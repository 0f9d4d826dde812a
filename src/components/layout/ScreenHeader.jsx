import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const DISMISS_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

export function ScreenHeader({
  title,
  dismissal = 'back',
  onDismiss,
  actions,
}) {
  const navigation = useNavigation();
  const [actionsWidth, setActionsWidth] = useState(MIN_TOUCH_SIZE);
  // Sides of equal width center the title, and `actionsWidth` prevents a long title from overlapping the actions.
  const sideStyle = [styles.side, !!title && styles.equalSide];
  return (
    <View style={styles.header}>
      <View style={sideStyle}>
        {dismissal !== 'none' && (
          <IconButton
            {...DISMISS_BUTTONS[dismissal]}
            onPress={onDismiss ?? (() => navigation.goBack())}
          />
        )}
      </View>
      <View style={styles.title}>
        {!!title && (
          <Text
            role="heading"
            variant="cardTitle"
            align="center"
            numberOfLines={1}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={[sideStyle, styles.end, { minWidth: actionsWidth }]}>
        <View
          onLayout={event => setActionsWidth(event.nativeEvent.layout.width)}
          style={styles.actions}
        >
          {actions}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: 52,
    paddingHorizontal: 10,
  },
  side: { flexDirection: 'row', flexGrow: 1, minWidth: MIN_TOUCH_SIZE },
  equalSide: { flexBasis: 0 },
  end: { justifyContent: 'flex-end' },
  actions: { flexDirection: 'row', minWidth: MIN_TOUCH_SIZE },
  title: { flexShrink: 1 },
});
