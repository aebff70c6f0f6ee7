import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A button that dims under the finger. */
export function Touchable({ style, ...rest }: Props) {
  return <Pressable role="button" {...rest} style={({ pressed }) => [style, pressed && { opacity: 0.6 }]} />;
}
