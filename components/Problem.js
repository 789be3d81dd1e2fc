// An error message that stands by what it is about.
import Words from './Words';

export default function Problem({ message }) {
  if (!message) return null;
  return (
    <Words kind="label" tone="danger" role="alert" aria-live="polite">
      {message}
    </Words>
  );
}
