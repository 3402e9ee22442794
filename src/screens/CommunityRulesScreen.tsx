export function CommunityRulesScreen() {
  return null;
}
