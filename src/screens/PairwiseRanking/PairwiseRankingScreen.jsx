import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { MissingListScreen } from '../../components/lists/MissingListScreen';
import { Button } from '../../components/ui/Button';
import { useBackButton } from '../../hooks/useBackButton';
import { showErrorToast, showToast } from '../../overlays/toast';
import { moveEntry } from '../../store/lists';
import { QuestionProgress } from './QuestionProgress';
import { RankingQuestion } from './RankingQuestion';
import { RankingResult } from './RankingResult';
import { usePairwiseRanking } from './usePairwiseRanking';

/** Params: `entry`. */
export function PairwiseRankingScreen({ navigation, route }) {
  const { entry } = route.params;
  const dispatch = useDispatch();
  const ranking = usePairwiseRanking(entry);
  const { list, otherEntries, index, isComplete, answerCount } = ranking;
  const position = index + 1;
  useBackButton(answerCount > 0 ? ranking.undoAnswer : undefined);

  async function savePosition() {
    await dispatch(moveEntry(entry, position));
    showToast(`No. ${position} in ${list.title}`);
    navigation.goBack();
  }

  if (!list) {
    return <MissingListScreen />;
  }

  const mainAction = isComplete
    ? {
        label: `Save as No. ${position}`,
        onPress: () => savePosition().catch(showErrorToast),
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
        <View style={styles.step}>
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
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, gap: 30, justifyContent: 'center' },
  buttons: { flexDirection: 'row', gap: 12 },
  mainButton: { flex: 1 },
});
