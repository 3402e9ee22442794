export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  gutter: 16,
} as const;

export const radii = {
  thumbnail: 12,
  input: 14,
  tile: 16,
  card: 24,
  round: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  header: 52,
} as const;

export const PHOTO_ASPECT_RATIO = 3 / 4;
