/** How long typing must pause before a query that follows the form is sent. */
export const TYPING_DEBOUNCE_MS = 300;

/** Each keystroke makes a query key, so these results leave the stored cache soon. */
export const LIVE_QUERY_CACHE_MS = 60_000;
