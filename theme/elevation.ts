import { StyleSheet } from 'react-native';

export const elevation = StyleSheet.create({
  low: { boxShadow: '0 2px 8px rgba(31, 25, 21, 0.06)' },
  high: { boxShadow: '0 6px 20px rgba(31, 25, 21, 0.16)' },
});
