import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useStackNavigation } from '../../hooks/useStackNavigation';
import { ConfirmSheet } from './ConfirmSheet';

type Props = {
  hasChanges: boolean;
  isSaved: boolean;
  /** Names what discarding does. */
  message: string;
};

/** Asks before an edit screen closes with changes, and closes it once they are saved. */
export function UnsavedChangesGuard({ hasChanges, isSaved, message }: Props) {
  const navigation = useStackNavigation();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isSaved, ({ data }) => setExitAction(data.action));

  // Runs after the render that lifts usePreventRemove.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [navigation, isSaved]);

  if (!exitAction) return null;
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message={message}
      confirmLabel="Discard changes"
      onConfirm={() => navigation.dispatch(exitAction)}
      onClose={() => setExitAction(null)}
    />
  );
}
