// Phone keyboards and word processors replace a hyphen with these.
const DASH_PATTERN = /[\u2010-\u2015\u2212\u30fc]/g
// Text copied from a web page or a chat can contain zero-width and direction marks.
const INVISIBLE_CHARACTER_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060]/g

/** Folds full-width characters and dashes to ASCII, and trims. */
export function normalizeTypedText(text) {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTER_PATTERN, '').replace(DASH_PATTERN, '-').trim()
}
