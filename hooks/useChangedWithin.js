// For what shows for a limited time after a change.
import { useEffect, useState } from 'react';

/** True for `milliseconds` after `value` last changed. */
export function useChangedWithin(value, milliseconds) {
  const [expired, setExpired] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setExpired({ value }), milliseconds);
    return () => {
      clearTimeout(timer);
      setExpired(null);
    };
  }, [value, milliseconds]);
  return expired === null || expired.value !== value;
}
