// An error message that stands by what it is about.
import { useAnnouncement } from '../hooks/useAnnouncement';
import Words from './Words';

export default function Problem({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Words kind="label" tone="danger" role="alert">
      {message}
    </Words>
  );
}
