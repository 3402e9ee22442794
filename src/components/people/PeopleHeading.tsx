import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/spacing';
import { SectionTitle } from '../common/SectionTitle';

type Props = {
  title: string;
};

export function PeopleHeading({ title }: Props) {
  return <SectionTitle style={styles.heading}>{title}</SectionTitle>;
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
