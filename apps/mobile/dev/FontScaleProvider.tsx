/*
 * react-native-web ignores the text size setting. This applies the browser's root font size the way
 * a phone applies its font scale, so that the preview and the screenshots can show large text.
 */
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  useWindowDimensions,
  type ScaledSize,
  type TextProps,
} from 'react-native';

const DEFAULT_ROOT_FONT_SIZE = 16;

const FontScaleContext = createContext(1);

interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function updateFontScale({ window }: { window: ScaledSize }): void {
  const { fontSize } = getComputedStyle(document.documentElement);
  window.fontScale = parseFloat(fontSize) / DEFAULT_ROOT_FONT_SIZE;
}

function scaleProps(props: TextProps, fontScale: number): TextProps {
  if (fontScale === 1 || props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    ...(fontSize && { fontSize: fontSize * scale }),
    ...(lineHeight && { lineHeight: lineHeight * scale }),
  };
  return { ...props, style: [props.style, scaledStyle] };
}

updateFontScale({ window: Dimensions.get('window') });
Dimensions.addEventListener('change', updateFontScale);

for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
  const { render } = component;
  component.render = function ScaledText(props, ref) {
    return render(scaleProps(props, use(FontScaleContext)), ref);
  };
}

export function FontScaleProvider({ children }: PropsWithChildren) {
  return <FontScaleContext value={useWindowDimensions().fontScale}>{children}</FontScaleContext>;
}
