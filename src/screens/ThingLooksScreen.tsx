export function ThingLooksScreen() {
  return null;
}
