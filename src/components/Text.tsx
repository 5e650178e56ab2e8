import { createContext, useContext, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useColorStyles } from '../hooks/useColorStyles';
import { FONTS, type ColorName } from '../utils/theme';

const TEXT_PRESETS = StyleSheet.create({
  title: { fontFamily: FONTS.semiBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  diagnosis: { fontFamily: FONTS.semiBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  readout: { fontFamily: FONTS.semiBold, fontSize: 19, lineHeight: 24 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  smallControl: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  smallCaption: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 16, letterSpacing: -0.3 },
});

interface Props extends TextProps {
  preset?: keyof typeof TEXT_PRESETS;
  color?: ColorName;
}

const NO_LIMIT = 0;
const MaxFontScaleContext = createContext(NO_LIMIT);

export function Text({ preset = 'body', color = 'text', style, ...props }: Props) {
  const { text } = useColorStyles();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[TEXT_PRESETS[preset], text[color], style]}
      {...props}
    />
  );
}

/** Limits the text size in bars that do not scroll, so that they leave room for the content. */
export function FixedBarText({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={1.3}>{children}</MaxFontScaleContext>;
}

/** Lifts that limit for scrolling content that a bar opens, such as a dialog's. */
export function ScalableText({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={NO_LIMIT}>{children}</MaxFontScaleContext>;
}
