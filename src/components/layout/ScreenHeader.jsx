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
  return (
    <View style={styles.header}>
      <View style={styles.buttons}>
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
      <View style={styles.buttons}>{actions}</View>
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
  buttons: { flexDirection: 'row', minWidth: MIN_TOUCH_SIZE },
  title: { flex: 1 },
});
