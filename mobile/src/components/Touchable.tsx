import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { noteTap } from '@/src/components/TapShield';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A button that dims under the finger. */
export function Touchable({ style, onPress, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={(event) => {
        noteTap(event);
        onPress?.(event);
      }}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}
    />
  );
}
