import Link from 'lucide-react-native/icons/link';
import { useContext } from 'react';
import { Notice } from '../../components/states/Notice';
import { POST_NOUNS } from '../../lib/posts';
import { PendingSubjectContext } from '../../navigation/PendingSubjectProvider';

const SUBJECT_NOUNS = { ...POST_NOUNS, user: 'profile' };

/** Renders nothing unless the subject of a link opens after the sign-in. */
export function PendingSubjectNotice() {
  const { subject } = useContext(PendingSubjectContext);
  if (!subject) {
    return null;
  }
  const noun = SUBJECT_NOUNS[subject.slug ? 'list' : subject.subjectType];
  return <Notice icon={Link} message={`Sign in to see this ${noun}.`} />;
}
