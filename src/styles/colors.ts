export const colors = {
  background: '#FBF9F4',
  surface: '#FFFFFF',
  surfaceMuted: '#F2EEE4',
  border: '#E6E0D2',
  borderStrong: '#D6CDB8',
  text: '#1C1A17',
  textSecondary: '#6B6150',
  textInverse: '#FFFFFF',
  textInverseSecondary: '#BDB7AB',
  iconMuted: '#B5AE9F',
  accent: '#F7C948',
  accentMuted: '#FDF0C8',
  accentStrong: '#DDA617',
  danger: '#B93226',
  dangerMuted: '#FBE9E6',
  recording: '#FF5A4D',
  success: '#23744A',
  backdrop: 'rgba(28, 26, 23, 0.42)',
  photoOverlayDark: 'rgba(28, 26, 23, 0.55)',
  photoOverlayFaint: 'rgba(28, 26, 23, 0.22)',
  photoOverlayGray: 'rgba(140, 135, 125, 0.55)',
  photoOverlayLight: 'rgba(255, 255, 255, 0.5)',
  transparent: 'rgba(28, 26, 23, 0)',
} as const;

export type ColorName = keyof typeof colors;

export const shadows = {
  control: '0 1px 4px rgba(28, 26, 23, 0.2)',
  card: '0 2px 10px rgba(28, 26, 23, 0.1)',
  raised: '0 12px 28px rgba(28, 26, 23, 0.18)',
} as const;
