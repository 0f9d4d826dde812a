import { createContext, useEffect, useMemo, useState } from 'react';
import { parseShareLink } from '../lib/shareLinks';
import { useServices } from '../services/ServicesContext';

export const PendingSubjectContext = createContext(null);

/** Holds the subject of the latest link or notification press. It is above the session, so the subject survives sign-in. */
export function PendingSubjectProvider({ children }) {
  const { apiUrl, links, notifications } = useServices();
  const [subject, setSubject] = useState(null);

  useEffect(() => {
    function handleUrl(url) {
      const linkedSubject = url && parseShareLink(apiUrl, url);
      if (linkedSubject) {
        setSubject(linkedSubject);
      }
    }
    links.getInitialUrl().then(handleUrl);
    return links.addUrlListener(handleUrl);
  }, [apiUrl, links]);

  useEffect(() => notifications.addPressListener(setSubject), [notifications]);

  const value = useMemo(
    () => ({ subject, clearSubject: () => setSubject(null) }),
    [subject],
  );
  return (
    <PendingSubjectContext value={value}>{children}</PendingSubjectContext>
  );
}
