export function FollowListScreen() {
  return null;
}
