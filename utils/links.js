// Which scanned texts may be opened, and where they really lead.

/** Returns the parsed address, so that the host shown is the host opened. Null for all else. */
export function webLink(text) {
  const address = text.trim();
  if (!/^https?:\/\/[^\s\x00-\x1F]+$/i.test(address)) return null;
  try {
    const { href, host } = new URL(address);
    // A phone's URL class has no punycode, and a look-alike letter must not pass for the real one.
    return { href, host: host.replace(/[^!-~]+/g, encodeURIComponent) };
  } catch {
    return null;
  }
}
