import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader, type SectionHeaderProps } from './SectionHeader';
import { Text } from './Text';
import { spacing } from './theme';

type SectionProps = Omit<SectionHeaderProps, 'title' | 'style'> & {
  title?: string;
  footnote?: string;
  children: ReactNode;
};

export function Section({ title, footnote, children, ...headerProps }: SectionProps) {
  return (
    <View style={styles.section}>
      {!!title && <SectionHeader title={title} {...headerProps} />}
      {children}
      {!!footnote && (
        <Text variant="footnote" color="textMuted">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
