import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { useSelector } from 'react-redux';
import { FloatingBar } from '../components/layout/FloatingBar';
import { useKeyboardHeight } from '../components/layout/useKeyboardHeight';
import { useTabBarLayout } from '../components/layout/useTabBarLayout';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { TextLink } from '../components/ui/TextLink';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { selectSyncFailure } from '../sync/selectors';
import { BAR_MARGIN, radii } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

function ToastMessage({ toast, icon, color }) {
  const { text1: message, isVisible, hide } = toast;
  const { action } = toast.props;
  const { colors } = useTheme();
  useAnnouncement(isVisible && message);

  function runAction() {
    hide();
    action.onPress();
  }

  return (
    <FloatingBar
      aria-hidden={!isVisible}
      style={[styles.toast, { borderColor: colors.outline }]}
    >
      <Icon icon={icon} color={color} />
      <Text variant="rowTitle" numberOfLines={3} style={styles.message}>
        {message}
      </Text>
      {action && (
        <TextLink
          variant="button"
          label={action.label}
          disabled={!isVisible}
          onPress={runAction}
        />
      )}
    </FloatingBar>
  );
}

function SuccessToast({ toast }) {
  return <ToastMessage toast={toast} icon={CircleCheck} color="success" />;
}

function ErrorToast({ toast }) {
  return <ToastMessage toast={toast} icon={CircleAlert} color="danger" />;
}

function SaveToast({ toast }) {
  const failure = useSelector(state =>
    selectSyncFailure(state, toast.props.rowId),
  );
  if (failure) {
    return (
      <ErrorToast toast={{ ...toast, text1: 'Saved only on this phone' }} />
    );
  }
  return <SuccessToast toast={toast} />;
}

const TOAST_CONFIG = {
  success: toast => <SuccessToast toast={toast} />,
  error: toast => <ErrorToast toast={toast} />,
  save: toast => <SaveToast toast={toast} />,
};

export function ToastHost() {
  const { topOffset } = useTabBarLayout();
  const keyboardHeight = useKeyboardHeight();
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.host, { bottom: keyboardHeight }]}
    >
      <Toast
        // The library's own keyboard handling works only on iOS.
        avoidKeyboard={false}
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={topOffset + BAR_MARGIN}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { pointerEvents: 'box-none' },
  toast: {
    borderRadius: radii.sheet,
    gap: 10,
    maxWidth: '88%',
    paddingHorizontal: 18,
    paddingVertical: 12,
  },
  message: { flexShrink: 1, marginRight: 4 },
});
