import { PROVIDER_IDS, PROVIDERS } from '../../data/providers.js';

const MAX_KEY_LENGTH = 1000;
const HEADER_SAFE = /^[!-~]+$/;
// Copying from a page, a note or a settings file brings these along.
const WRAPPING = /^[\s\u200b-\u200f"'“”‘’]+|[\s\u200b-\u200f"'“”‘’]+$/g;

/** The key in what was typed or pasted. Throws a message fit to show, which never repeats it. */
export function parseKey(provider, typed) {
  if (typed.length > MAX_KEY_LENGTH) throw new Error('This is too long to be a key.');
  const key = typed.replace(WRAPPING, '');
  if (key === '') throw new Error('Paste your key first.');
  if (!HEADER_SAFE.test(key)) {
    throw new Error(
      'A key has no spaces, accents or symbols such as … or •. Copy it again, whole.',
    );
  }
  const issuer = PROVIDER_IDS.find((id) => PROVIDERS[id].keyPattern.test(key)) ?? provider;
  if (issuer !== provider) {
    const { name } = PROVIDERS[issuer];
    throw new Error(`This looks like a key from ${name}. Choose ${name} above and paste it there.`);
  }
  return key;
}
