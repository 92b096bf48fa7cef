/** A Playwright selector that excludes inactive tabs and covered screens, which stay mounted under aria-hidden. */
export const ACTIVE_SCREEN_SELECTOR = ':visible:not([aria-hidden="true"] *)'
