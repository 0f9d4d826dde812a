import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useSelector } from 'react-redux';
import { isRetryableError } from '../../api/errors';
import { CoverFan } from '../../components/catalog/CoverFan';
import { DECORATIVE_COVERS } from '../../components/catalog/decorativeCovers';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { EmptyState } from '../../components/states/EmptyState';
import { Notice } from '../../components/states/Notice';
import { Button } from '../../components/ui/Button';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatCount } from '../../lib/format';
import { getFileErrorMessage } from '../../lib/importMessages';
import { describeAdditions, hasAdditions } from '../../lib/imports';
import { selectSyncError } from '../../store/connectivitySlice';
import { StepButton } from './StepButton';

/** `children` are the buttons, and `stateProps` are those of an EmptyState. */
function OutcomeScreen({ notice, children, ...stateProps }) {
  useAnnouncement(stateProps.title);
  return (
    <Screen footer={children}>
      <ScreenScrollView>
        {notice}
        <EmptyState {...stateProps} />
      </ScreenScrollView>
    </Screen>
  );
}

export function UnreadableStep({ flow }) {
  const canRetry = isRetryableError(flow.error);
  return (
    <OutcomeScreen
      icon={FileX}
      title={`We couldn't read ${flow.file.name}`}
      message={getFileErrorMessage(flow.error)}
    >
      {canRetry && <Button label="Try again" onPress={flow.retryReading} />}
      <Button
        variant={canRetry ? 'outline' : 'primary'}
        label="Choose another file"
        onPress={flow.chooseFile}
      />
    </OutcomeScreen>
  );
}

export function UnconfirmedStep({ flow }) {
  return (
    <OutcomeScreen
      icon={Hourglass}
      title="Your import may have finished"
      message="We didn't get a confirmation. It adds everything or nothing, and trying again never adds anything twice."
    >
      <StepButton flow={flow} label="Try again" onPress={flow.confirmImport} />
      <Button
        variant="outline"
        label="See past imports"
        onPress={flow.goBack}
      />
    </OutcomeScreen>
  );
}

function describeResult({ result, preview }) {
  // The preview had additions, so an empty result means that another attempt stored them.
  if (!hasAdditions(result.counts)) {
    return `An earlier try had already added your ${describeAdditions(preview.counts)}. Nothing was added twice.`;
  }
  const { skipped } = result.counts;
  const summary = `Added ${describeAdditions(result.counts)}.`;
  return skipped > 0
    ? `${summary} Skipped ${formatCount(skipped, 'row')}.`
    : summary;
}

export function DoneStep({ flow }) {
  const navigation = useNavigation();
  const syncError = useSelector(selectSyncError);
  return (
    <OutcomeScreen
      illustration={<CoverFan items={DECORATIVE_COVERS} />}
      title="Your history is in"
      message={describeResult(flow)}
      notice={
        syncError && (
          <Notice
            icon={CloudOff}
            message="It's saved to your account, and will reach this phone when it next syncs."
          />
        )
      }
    >
      <Button label="Open Diary" onPress={() => navigation.popTo('Diary')} />
      <Button
        variant="outline"
        label="Import more or undo"
        onPress={flow.goBack}
      />
    </OutcomeScreen>
  );
}
