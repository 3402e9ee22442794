export function PeopleSearchScreen() {
  return null;
}
