import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { Look } from '../../types/api.generated';

type Props = {
  look: Look;
  /** Scrolls with the comments, above them. */
  header: ReactElement;
};

export function LookComments({ header }: Props) {
  return <ScrollView>{header}</ScrollView>;
}
