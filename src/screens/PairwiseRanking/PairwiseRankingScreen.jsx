import { useIsFocused } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { MissingListScreen } from '../../components/lists/MissingListScreen';
import { Button } from '../../components/ui/Button';
import { useBackButton } from '../../hooks/useBackButton';
import { UnsavedChangesGuard } from '../../overlays/UnsavedChangesGuard';
import { QuestionProgress } from './QuestionProgress';
import { RankingQuestion } from './RankingQuestion';
import { RankingResult } from './RankingResult';
import { STEP_TRANSITION_MS, usePairwiseRanking } from './usePairwiseRanking';

const STEP_ANIMATION = FadeIn.duration(STEP_TRANSITION_MS);

/** Params: `entry`. */
export function PairwiseRankingScreen({ route }) {
  const { entry } = route.params;
  const ranking = usePairwiseRanking(entry);
  const { list, otherEntries, index, position, isComplete, answerCount } =
    ranking;
  const isFocused = useIsFocused();
  useBackButton(isFocused && answerCount > 0 ? ranking.undoAnswer : undefined);

  if (!list) {
    return <MissingListScreen />;
  }

  const mainAction = isComplete
    ? {
        label: `Save as No. ${position}`,
        onPress: ranking.savePosition,
      }
    : {
        label: 'Too close to call',
        variant: 'outline',
        onPress: () => ranking.addAnswer('tie'),
      };

  return (
    <Screen
      title={list.title}
      dismissal="close"
      footer={
        <View style={styles.buttons}>
          <Button
            variant="outline"
            icon={Undo2}
            label="Back"
            isDisabled={answerCount === 0}
            onPress={ranking.undoAnswer}
          />
          <Button {...mainAction} style={styles.mainButton} />
        </View>
      }
    >
      <ScreenScrollView>
        <QuestionProgress
          value={isComplete ? ranking.maxQuestionCount : answerCount}
          max={ranking.maxQuestionCount}
        />
        <Animated.View
          key={answerCount}
          entering={STEP_ANIMATION}
          style={styles.step}
        >
          {isComplete ? (
            <RankingResult
              entry={entry}
              position={position}
              otherEntries={otherEntries}
            />
          ) : (
            <RankingQuestion
              entry={entry}
              otherEntry={otherEntries[index]}
              onAnswer={ranking.addAnswer}
            />
          )}
        </Animated.View>
      </ScreenScrollView>
      <UnsavedChangesGuard form={ranking} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, gap: 30, justifyContent: 'center' },
  buttons: { flexDirection: 'row', gap: 12 },
  mainButton: { flex: 1 },
});
