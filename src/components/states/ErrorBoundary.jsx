import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { ScrollView, StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { PAGE_GUTTER } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Button } from '../ui/Button';
import { EmptyState } from './EmptyState';

function RestartPrompt({ onRestart }) {
  const { colors, isDark } = useTheme();
  return (
    <SafeAreaView
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="Everything you've saved is safe, including changes that haven't synced yet."
        >
          <Button label="Restart Earmark" onPress={onRestart} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

/** Unmounts `children` after a render error and offers to mount them again, which reloads the stored state. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return (
        <RestartPrompt onRestart={() => this.setState({ hasError: false })} />
      );
    }
    return this.props.children;
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: PAGE_GUTTER },
});
