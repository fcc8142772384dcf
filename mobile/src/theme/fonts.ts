/** PostScript names, which are also the file names, so that iOS and Android agree. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  figure: 'BarlowCondensed-Bold',
};
