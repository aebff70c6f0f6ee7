import { StyleSheet, useColorScheme } from 'react-native';

import { palettes, type Colors } from '@/constants/colors';

/** Builds a style sheet once for each palette, and returns the hook that picks the current one. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T) {
  const light = StyleSheet.create(build(palettes.light));
  const dark = StyleSheet.create(build(palettes.dark));
  return function useStyles(): T {
    return useColorScheme() === 'dark' ? dark : light;
  };
}
