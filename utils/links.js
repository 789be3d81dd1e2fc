// Which scanned texts may be opened, and where they really lead.

// A path may hold spaces, as the names of shared files do. A host may not.
const WEB_ADDRESS = /^https?:\/\/[^\s/?#\x00-\x1F]+([/?#][^\x00-\x1F]*)?$/i;
// With an @ before its path, it is more likely an email address.
const WITHOUT_SCHEME = /^www\.[^/?#@]+([/?#]|$)/i;

/** Returns the parsed address, so that the host shown is the host opened. Null for all else. */
export function webLink(text) {
  const trimmed = text.trim();
  const address = WITHOUT_SCHEME.test(trimmed) ? `https://${trimmed}` : trimmed;
  if (!WEB_ADDRESS.test(address)) return null;
  try {
    const { href, host } = new URL(address);
    // A phone's URL class has no punycode, and a look-alike letter must not pass for the real one.
    return { href, host: host.replace(/[^!-~]+/g, encodeURIComponent) };
  } catch {
    return null;
  }
}
