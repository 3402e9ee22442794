export function ReceivedCommentsScreen() {
  return null;
}
