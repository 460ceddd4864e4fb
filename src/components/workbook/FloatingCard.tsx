import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A dark card over the grid. */
export const FloatingCard = ({ children }: PropsWithChildren): ReactNode => (
  <View className="shrink rounded-card bg-surface" style={styles.card}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.35)' },
});
