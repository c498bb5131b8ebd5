// As people paste them too: with no scheme, in any language, or from the mobile site.
const LINK = /^\s*(?:https?:\/\/)?(?:[a-z-]+\.)*wikipedia\.org(?:\/wiki\/([^#?]+)|\/|$)/i;

export const isWikipedia = (link) => LINK.test(link ?? '');

/** The title in a link to an article, still escaped, or null for any other text. */
export const articleIn = (link) => LINK.exec(link ?? '')?.[1] ?? null;
