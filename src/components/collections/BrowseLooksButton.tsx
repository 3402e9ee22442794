import { useStackNavigation } from '../../hooks/useStackNavigation';
import { Button } from '../common/Button';

export function BrowseLooksButton() {
  const navigation = useStackNavigation();

  return (
    <Button label="Browse looks" onPress={() => navigation.popTo('Tabs', { screen: 'Feed' })} />
  );
}
