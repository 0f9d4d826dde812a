import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/connectivitySlice';
import { Notice } from './Notice';

/** Renders nothing while the server is reachable. */
export function OfflineNotice({
  message = "You're offline. Changes will sync later.",
}) {
  const isOnline = useSelector(selectIsOnline);
  return isOnline ? null : <Notice icon={CloudOff} message={message} />;
}

/** An OfflineNotice for a screen that shows a cached response. */
export function OfflineCacheNotice() {
  return <OfflineNotice message="You're offline. Showing what loaded last." />;
}
