import { useDeferredValue, useMemo, useState } from 'react';
import { findInPages } from '../../domain/nomination/findInPages.js';
import { classifyLines } from '../../domain/nomination/formText.js';

const FIRST_PAGE = { page: 1, offset: 0 };

const linkedPlace = ({ page, find }) =>
  page || find
    ? { page: Math.max(1, Number.parseInt(page, 10) || 1), offset: 0, seeksMatch: true }
    : null;

const isAtOrAfter = (match, { page, offset }) =>
  match.page > page || (match.page === page && match.offset >= offset);

/**
 * Where the reader is in a nomination, and what is being sought in it. It starts at a link's `page`
 * and `find`, or else at the statement of significance. `target` is the place to bring into view;
 * `lines` is null until its page is read.
 */
export function useNominationReader(nomination, link) {
  const pages = nomination?.pages;
  const pageCount = nomination?.pageCount ?? pages?.length ?? 0;
  const [query, setQuery] = useState(link.find ?? null);
  const [chosen, setPlace] = useState(() => linkedPlace(link));
  const place = chosen ?? nomination?.sections?.significance ?? FIRST_PAGE;

  const sought = useDeferredValue(query);
  const matches = useMemo(
    () => (pages && sought ? findInPages(pages, sought) : null),
    [pages, sought],
  );
  const following = matches?.findIndex((match) => isAtOrAfter(match, place)) ?? -1;
  // The search wraps to the first match only once there are no more pages to come.
  const matchIndex = following < 0 && pages?.length === pageCount ? 0 : following;
  const match = place.seeksMatch ? matches?.[matchIndex] : undefined;

  const page = Math.min(match?.page ?? place.page, pageCount);
  const offset = match?.offset ?? place.offset;
  const text = pages?.[page - 1]?.text;
  const lines = useMemo(() => (text === undefined ? null : classifyLines(text)), [text]);
  const highlights = useMemo(
    () => matches?.filter((found) => found.page === page) ?? [],
    [matches, page],
  );
  // `place` is in here so that asking for the same spot again scrolls back to it.
  const target = useMemo(() => ({ page, offset, place }), [page, offset, place]);

  function stepToMatch(step) {
    const from = match || step < 0 ? matchIndex + step : matchIndex;
    setPlace({ ...matches.at(from % matches.length), seeksMatch: true });
  }

  return {
    pageCount,
    target,
    lines,
    highlights,
    goTo: (to) => setPlace({ offset: 0, ...to, seeksMatch: false }),
    find: {
      query,
      count: matches?.length ?? null,
      current: match ? matchIndex + 1 : null,
      open: () => setQuery(''),
      change(typed) {
        setQuery(typed);
        if (!place.seeksMatch) setPlace({ page, offset: 0, seeksMatch: true });
      },
      close() {
        setQuery(null);
        if (place.seeksMatch) setPlace({ page, offset, seeksMatch: false });
      },
      next: () => stepToMatch(1),
      previous: () => stepToMatch(-1),
    },
  };
}
