import { PHOTO_ASPECT_RATIO, spacing } from '../styles/spacing';
import { clampValue, type Point, type Size } from './tagGeometry';

const COLUMN_COUNT = 3;

export const TILE_GAP = spacing.md;

export function getTileSize(gridWidth: number): Size {
  const width = Math.floor((gridWidth - TILE_GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT);
  return { width, height: Math.round(width / PHOTO_ASPECT_RATIO) };
}

/** Returns the top left corner of the tile at `index`. */
export function getTileOrigin(index: number, tile: Size): Point {
  'worklet';
  return {
    x: (index % COLUMN_COUNT) * (tile.width + TILE_GAP),
    y: Math.floor(index / COLUMN_COUNT) * (tile.height + TILE_GAP),
  };
}

export function getNearestTileIndex(origin: Point, tile: Size, tileCount: number): number {
  'worklet';
  const column = clampValue(Math.round(origin.x / (tile.width + TILE_GAP)), 0, COLUMN_COUNT - 1);
  const row = Math.max(Math.round(origin.y / (tile.height + TILE_GAP)), 0);
  return Math.min(row * COLUMN_COUNT + column, tileCount - 1);
}

export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  'worklet';
  const reorderedItems = items.slice();
  reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1));
  return reorderedItems;
}
