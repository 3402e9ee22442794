export function TagProductsScreen() {
  return null;
}
