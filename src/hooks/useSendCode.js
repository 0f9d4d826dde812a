import { useRequestCodeMutation } from '../api/auth';
import { showErrorToast, showToast } from '../overlays/toast';

/** `sendCode` e-mails a code, reports the outcome in a toast and resolves with whether it was sent. */
export function useSendCode(email) {
  const [requestCode, { isLoading }] = useRequestCodeMutation();

  async function sendCode() {
    const { error } = await requestCode({ email });
    if (error) {
      showErrorToast(error);
      return false;
    }
    showToast('Code sent');
    return true;
  }

  return { sendCode, isSending: isLoading };
}
