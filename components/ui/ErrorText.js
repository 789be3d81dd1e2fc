// An error message shown beside its control.
import AppText from './AppText';
import { useAnnouncement } from '../../hooks/useAnnouncement';

export default function ErrorText({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText variant="label" tone="danger" role="alert">
      {message}
    </AppText>
  );
}
