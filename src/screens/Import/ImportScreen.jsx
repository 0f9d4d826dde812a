import { usePreventRemove } from '@react-navigation/native';
import { MappingStep } from './MappingStep';
import { DoneStep, UnconfirmedStep, UnreadableStep } from './OutcomeSteps';
import { PreviewStep } from './PreviewStep';
import { ImportingStep, ReadingStep } from './ProgressSteps';
import { QuestionsStep } from './QuestionsStep';
import { StartStep } from './StartStep';
import { useImportFlow } from './useImportFlow';

const STEPS_BY_STATUS = {
  start: StartStep,
  reading: ReadingStep,
  unreadable: UnreadableStep,
  mapping: MappingStep,
  questions: QuestionsStep,
  preview: PreviewStep,
  importing: ImportingStep,
  syncing: ImportingStep,
  unconfirmed: UnconfirmedStep,
  done: DoneStep,
};

/** In every other status, Back is an action of the reducer. */
const DISMISSIBLE_STATUSES = ['start', 'syncing', 'done'];

export function ImportScreen() {
  const flow = useImportFlow();
  usePreventRemove(!DISMISSIBLE_STATUSES.includes(flow.status), flow.goBack);
  const Step = STEPS_BY_STATUS[flow.status];
  return <Step flow={flow} />;
}
