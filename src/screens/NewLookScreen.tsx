export function NewLookScreen() {
  return null;
}
