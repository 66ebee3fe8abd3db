export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const typography = {
  display: {fontFamily: fonts.bold, fontSize: 28, lineHeight: 34},
  figure: {fontFamily: fonts.bold, fontSize: 20, lineHeight: 26},
  title: {fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22},
  button: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22},
  rowTitle: {fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 20},
  label: {fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  badge: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16},
  tab: {fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 16},
};

export const spacing = {screen: 16, card: 16, gap: 12, inner: 8};
export const radii = {badge: 8, control: 12, card: 16, sheet: 24};
export const sizes = {button: 52, field: 48, header: 56, touchTarget: 48};

export const shadows = {
  card: '0 2px 8px rgba(28, 34, 51, 0.06)',
  bar: '0 -2px 8px rgba(28, 34, 51, 0.05)',
  raised: '0 1px 3px rgba(28, 34, 51, 0.16)',
  floating: '0 6px 16px rgba(28, 34, 51, 0.2)',
  hero: '0 8px 16px rgba(0, 102, 219, 0.24)',
};
