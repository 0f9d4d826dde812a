import { useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Wordmark } from '../../components/ui/Wordmark';
import { useBackButton } from '../../hooks/useBackButton';
import { useSession } from '../../session/SessionContext';
import { themes } from '../../theme/colors';
import { BUTTON_HEIGHT, PAGE_GUTTER } from '../../theme/metrics';
import { ThemeContext } from '../../theme/ThemeProvider';
import { CodeStep } from './CodeStep';
import { CoverMosaic } from './CoverMosaic';
import { EmailStep } from './EmailStep';
import { PasswordStep } from './PasswordStep';

const STEPS = { email: EmailStep, code: CodeStep, password: PasswordStep };

export function SignInScreen() {
  const { expiredEmail } = useSession();
  const safeArea = useSafeAreaInsets();
  // A step is `{ name, email, isPasswordReset }`.
  const [step, setStep] = useState({
    name: 'email',
    email: expiredEmail ?? '',
  });
  const Step = STEPS[step.name];
  const isFirstStep = step.name === 'email' && !step.isPasswordReset;
  useBackButton(
    isFirstStep
      ? undefined
      : () => setStep({ name: 'email', email: step.email }),
  );

  return (
    <ThemeContext value={themes.dark}>
      <StatusBar barStyle="light-content" />
      <KeyboardAwareScrollView
        bottomOffset={2 * BUTTON_HEIGHT}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.screen}
        contentContainerStyle={styles.content}
      >
        <CoverMosaic />
        <View style={[styles.form, { marginBottom: safeArea.bottom }]}>
          <Wordmark />
          <Step step={step} onStepChange={setStep} />
        </View>
      </KeyboardAwareScrollView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: themes.dark.colors.background },
  content: { flexGrow: 1 },
  form: { gap: 14, padding: PAGE_GUTTER, paddingTop: 0 },
});
