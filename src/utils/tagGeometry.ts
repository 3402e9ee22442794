export type Size = { width: number; height: number };
export type Point = { x: number; y: number };

/** The bounds of the whole photo in its container's coordinates. A cropped photo overflows it. */
export type PhotoFrame = Size & { left: number; top: number };

/** A photo that would lose more than this share of its area to cropping is shown whole. */
const MAX_CROPPED_SHARE = 0.25;

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

function getCenteredFrame(photo: Size, container: Size, scale: number): PhotoFrame {
  const width = photo.width * scale;
  const height = photo.height * scale;
  return {
    left: (container.width - width) / 2,
    top: (container.height - height) / 2,
    width,
    height,
  };
}

function getFitScales(photo: Size, container: Size) {
  const scales = [container.width / photo.width, container.height / photo.height];
  return { containScale: Math.min(...scales), coverScale: Math.max(...scales) };
}

/** Fits the whole photo inside the container. */
export function getContainedFrame(photo: Size, container: Size): PhotoFrame {
  return getCenteredFrame(photo, container, getFitScales(photo, container).containScale);
}

export function isPhotoLetterboxed(photo: Size, container: Size): boolean {
  const { containScale, coverScale } = getFitScales(photo, container);
  return 1 - containScale / coverScale > MAX_CROPPED_SHARE;
}

/** Fills the container, unless the photo's aspect ratio is far from the container's. */
export function getPhotoFrame(photo: Size, container: Size): PhotoFrame {
  if (isPhotoLetterboxed(photo, container)) return getContainedFrame(photo, container);
  return getCenteredFrame(photo, container, getFitScales(photo, container).coverScale);
}

/** Magnifies the photo by `zoom` and centres `position`, as far as the photo's edges allow. */
export function getZoomedFrame(
  photo: Size,
  container: Size,
  position: Point,
  zoom: number,
): PhotoFrame {
  const scale = getFitScales(photo, container).coverScale * zoom;
  const { width, height } = getCenteredFrame(photo, container, scale);
  return {
    left: clampValue(container.width / 2 - position.x * width, container.width - width, 0),
    top: clampValue(container.height / 2 - position.y * height, container.height - height, 0),
    width,
    height,
  };
}

/** Converts a tag position (fractions of the uncropped photo) to container coordinates. */
export function convertPositionToPoint(position: Point, frame: PhotoFrame): Point {
  return { x: frame.left + position.x * frame.width, y: frame.top + position.y * frame.height };
}

/** Converts container coordinates to a tag position, clamped to the photo. */
export function convertPointToPosition(point: Point, frame: PhotoFrame): Point {
  return {
    x: clampValue((point.x - frame.left) / frame.width, 0, 1),
    y: clampValue((point.y - frame.top) / frame.height, 0, 1),
  };
}

export function isPointInside(point: Point, container: Size): boolean {
  return point.x >= 0 && point.x <= container.width && point.y >= 0 && point.y <= container.height;
}
