/** FlashList's `maintainVisibleContentPosition`. By default it scrolls along with the first row when rows reorder. */
export const FIXED_SCROLL_OFFSET = { disabled: true }
