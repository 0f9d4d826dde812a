import { buildShareLink } from '../lib/shareLinks';
import { showErrorToast } from '../overlays/toast';
import { useServices } from '../services/ServicesContext';

/** Returns `shareLink(subjectType, subject)`, which opens the system share sheet. */
export function useShareLink() {
  const { apiUrl, sharing } = useServices();
  return (subjectType, subject) =>
    sharing
      .shareLink(buildShareLink(apiUrl, subjectType, subject))
      .catch(showErrorToast);
}
