export function EditLookScreen() {
  return null;
}
