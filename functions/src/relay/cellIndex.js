import { formatGridKey, getGridSquare, isPlottable, MAX_TILE_LEVEL } from '@widepath/domain'

import { buildCell, combineSummaries, summarizeStations } from './cellSummary.js'

// The 8 by 8 cells of a tile are its descendants three levels down.
const CELL_DEPTH = 3
const LEAF_LEVEL = MAX_TILE_LEVEL + CELL_DEPTH

function createNode({ level, columnIndex, rowIndex }, parent) {
  const stations = level === LEAF_LEVEL ? new Map() : null
  return {
    level,
    columnIndex,
    rowIndex,
    parent,
    quadrants: [null, null, null, null],
    stations,
    summary: null,
    cell: null
  }
}

function getChildren(node) {
  return node.quadrants.filter(Boolean)
}

function getSummary(node) {
  node.summary ??= node.stations
    ? summarizeStations(node.stations.values())
    : combineSummaries(getChildren(node).map(getSummary))
  return node.summary
}

function getCell(node) {
  node.cell ??= buildCell(node, getSummary(node))
  return node.cell
}

function getDescendants(node, depth) {
  return depth === 0 ? [node] : getChildren(node).flatMap(child => getDescendants(child, depth - 1))
}

function isEmpty(node) {
  return node.stations ? node.stations.size === 0 : getChildren(node).length === 0
}

/** Aggregates stations into the world view's cells: a quadtree whose nodes cache the summary of their stations. */
export function createCellIndex() {
  const root = createNode({ level: 0, columnIndex: 0, rowIndex: 0 }, null)
  const tilesByKey = new Map([[formatGridKey(root), root]])
  const leavesByStationId = new Map()
  const changedTiles = new Set()

  function findOrCreateChild(parent, leafSquare) {
    const level = parent.level + 1
    const columnIndex = leafSquare.columnIndex >> (LEAF_LEVEL - level)
    const rowIndex = leafSquare.rowIndex >> (LEAF_LEVEL - level)
    const quadrantIndex = 2 * (rowIndex % 2) + (columnIndex % 2)
    if (!parent.quadrants[quadrantIndex]) {
      const child = createNode({ level, columnIndex, rowIndex }, parent)
      parent.quadrants[quadrantIndex] = child
      if (level <= MAX_TILE_LEVEL) tilesByKey.set(formatGridKey(child), child)
    }
    return parent.quadrants[quadrantIndex]
  }

  function findOrCreateLeaf(position) {
    const leafSquare = getGridSquare(position, LEAF_LEVEL)
    let node = root
    while (node.level < LEAF_LEVEL) node = findOrCreateChild(node, leafSquare)
    return node
  }

  function invalidateBranch(leaf) {
    for (let node = leaf; node; node = node.parent) {
      node.summary = null
      node.cell = null
      if (node.level <= MAX_TILE_LEVEL) changedTiles.add(node)
    }
  }

  function removeFromLeaf(leaf, stationId) {
    leaf.stations.delete(stationId)
    invalidateBranch(leaf)
    for (let node = leaf; node.parent && isEmpty(node); node = node.parent) {
      node.parent.quadrants[node.parent.quadrants.indexOf(node)] = null
      tilesByKey.delete(formatGridKey(node))
    }
  }

  function removeStation(stationId) {
    const leaf = leavesByStationId.get(stationId)
    if (leaf) removeFromLeaf(leaf, stationId)
    leavesByStationId.delete(stationId)
  }

  function setStation(station) {
    if (!isPlottable(station)) {
      removeStation(station.id)
      return
    }
    const previousLeaf = leavesByStationId.get(station.id)
    const leaf = findOrCreateLeaf(station)
    leaf.stations.set(station.id, station)
    leavesByStationId.set(station.id, leaf)
    invalidateBranch(leaf)
    if (previousLeaf && previousLeaf !== leaf) removeFromLeaf(previousLeaf, station.id)
  }

  /** Returns the occupied cells of a tile, in a fixed order. A cell without updates keeps its identity. */
  function getCells(tileKey) {
    const tile = tilesByKey.get(tileKey)
    if (!tile) return []
    return getDescendants(tile, CELL_DEPTH).map(getCell)
  }

  /** Returns the keys of the tiles in which a station was set or removed since the previous call. */
  function takeChangedTileKeys() {
    const tileKeys = Array.from(changedTiles, tile => formatGridKey(tile))
    changedTiles.clear()
    return tileKeys
  }

  return { setStation, removeStation, getCells, takeChangedTileKeys }
}
