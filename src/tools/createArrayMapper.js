/**
 * Returns `items => items.map(mapItem)` for successive versions of an immutable array. It calls `mapItem` only where
 * the item differs from the one at the same index of the previous version.
 */
export function createArrayMapper(mapItem) {
  let previousItems = []
  let results = []
  return items => {
    results = items.map((item, index) => (item === previousItems[index] ? results[index] : mapItem(item)))
    previousItems = items
    return results
  }
}
