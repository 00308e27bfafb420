import { Platform, type TextStyle } from 'react-native';

// A phone knows each weight as its own font; a browser knows one family.
const inter = (name: string, fontWeight: TextStyle['fontWeight']): TextStyle =>
  Platform.OS === 'web'
    ? { fontFamily: 'Inter, system-ui, sans-serif', fontWeight }
    : { fontFamily: `Inter-${name}` };

export const fonts = {
  regular: inter('Regular', '400'),
  medium: inter('Medium', '500'),
  semibold: inter('SemiBold', '600'),
  bold: inter('Bold', '700'),
};

export const textStyles = {
  figure: { ...fonts.bold, fontSize: 24, lineHeight: 30 },
  title: { ...fonts.bold, fontSize: 20, lineHeight: 26 },
  heading: { ...fonts.bold, fontSize: 16, lineHeight: 22 },
  button: { ...fonts.semibold, fontSize: 16, lineHeight: 22 },
  input: { ...fonts.regular, fontSize: 16 },
  strong: { ...fonts.semibold, fontSize: 14, lineHeight: 20 },
  body: { ...fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { ...fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { ...fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { ...fonts.medium, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
