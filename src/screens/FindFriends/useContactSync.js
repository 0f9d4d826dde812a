import { useState } from 'react';
import {
  useContactMatches,
  useLazyMatchContactsQuery,
} from '../../api/contacts';
import { hashPhoneNumbers } from '../../lib/phoneNumbers';
import { useServices } from '../../services/ServicesContext';

// Each hash counts toward a daily limit, so only the user starts a request.
const QUERY_OPTIONS = { refetchOnFocus: false };

const STATUSES_BY_ERROR_CODE = {
  network_unavailable: 'offline',
  rate_limited: 'rateLimited',
};

/** Returns `idle` for a result with matches: `matched` is derived from the cache, where a block can remove them. */
function getResultStatus(access, { items, error }) {
  if (error) {
    return STATUSES_BY_ERROR_CODE[error.code] ?? 'failed';
  }
  if (access === 'limited') {
    return 'limited';
  }
  return items.length > 0 ? 'idle' : 'unmatched';
}

/** `status` is a key of CONTACT_SYNC_STATES. `matches` are RelatedUser objects. */
export function useContactSync() {
  const { contacts, locale } = useServices();
  const [matchContacts] = useLazyMatchContactsQuery(QUERY_OPTIONS);
  const matches = useContactMatches();
  const [status, setStatus] = useState('idle');

  async function findMatches() {
    const access = await contacts.requestAccess();
    if (access === 'denied') {
      return 'denied';
    }
    const numbers = await contacts.getPhoneNumbers();
    const hashes = await hashPhoneNumbers(numbers, locale.getRegion());
    return getResultStatus(access, await matchContacts(hashes).unwrap());
  }

  async function syncContacts() {
    setStatus('syncing');
    setStatus(await findMatches().catch(() => 'failed'));
  }

  const isMatched = status === 'idle' && matches.length > 0;
  return { status: isMatched ? 'matched' : status, matches, syncContacts };
}
