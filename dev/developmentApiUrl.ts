const DEFAULT_API_PORT = '4000';

/** `npm run dev` starts the API on Metro's machine, so only the port differs from `metroHost`. */
export function getDevelopmentApiUrl(metroHost: string): string {
  const { hostname } = new URL(`http://${metroHost}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}
