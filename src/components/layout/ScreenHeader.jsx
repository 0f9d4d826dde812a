import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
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
  // Sides of equal width center the title.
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
      <View style={[sideStyle, styles.actions]}>{actions}</View>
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
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
