import { ErrorText } from '../../components/form/ErrorText';
import { Button } from '../../components/ui/Button';
import { getFileErrorMessage } from '../../lib/importMessages';

/** The main action of a step, beneath the error of its latest request. */
export function StepButton({ flow, ...buttonProps }) {
  return (
    <>
      <ErrorText
        align="center"
        message={flow.error && getFileErrorMessage(flow.error)}
      />
      <Button isLoading={flow.isLoadingPreview} {...buttonProps} />
    </>
  );
}
