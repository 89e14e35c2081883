/** A closed page cannot poll. */
export function startBackgroundPolling() {}
