import { StyleSheet, View } from 'react-native';
import { zImportOptions } from '../../api/generated/schemas';
import { getMaxLength } from '../../api/limits';
import { TextField } from '../../components/form/TextField';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Card } from '../../components/ui/Card';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { Text } from '../../components/ui/Text';
import { formatCount } from '../../lib/format';
import { selectUnansweredCount } from './importReducer';
import { QUESTION_TEXTS } from './questionTexts';
import { StepButton } from './StepButton';

const MAX_CITY_LENGTH = getMaxLength(zImportOptions.shape.defaultCity);

function QuestionCard({ question, answer, onChange }) {
  const { title, formatAnswer } = QUESTION_TEXTS[question.option];
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          Row {question.rowNumber} says “{question.example}”
        </Text>
      </View>
      {question.option === 'defaultCity' ? (
        <TextField
          label="City"
          hint="Used for every show without a city. You can edit each one afterwards."
          autoCapitalize="words"
          enterKeyHint="done"
          maxLength={MAX_CITY_LENGTH}
          value={answer ?? ''}
          onChange={onChange}
        />
      ) : (
        <ChipGroup>
          {question.choices.map(choice => (
            <Chip
              key={String(choice)}
              label={formatAnswer(choice)}
              isSelected={choice === answer}
              onPress={() => onChange(choice)}
            />
          ))}
        </ChipGroup>
      )}
    </Card>
  );
}

export function QuestionsStep({ flow }) {
  const { questions, answers } = flow;
  const unansweredCount = selectUnansweredCount(flow);
  return (
    <Screen
      footer={
        <StepButton
          flow={flow}
          label={
            unansweredCount > 0
              ? `${unansweredCount} left to answer`
              : 'See the preview'
          }
          isDisabled={unansweredCount > 0}
          onPress={flow.submitAnswers}
        />
      }
    >
      <ScreenScrollView>
        <PageHeading
          overline={flow.file.name}
          title={formatCount(questions.length, 'quick question')}
          description="The file doesn't say, and we'd rather ask than guess."
        />
        {questions.map(question => (
          <QuestionCard
            key={question.option}
            question={question}
            answer={answers[question.option]}
            onChange={value => flow.answerQuestion(question.option, value)}
          />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  heading: { gap: 3 },
});
