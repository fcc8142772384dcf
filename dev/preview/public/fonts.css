@font-face {
  font-family: Inter-Regular;
  src: url(/preview/fonts/Inter-Regular.ttf);
}
@font-face {
  font-family: Inter-SemiBold;
  src: url(/preview/fonts/Inter-SemiBold.ttf);
}
@font-face {
  font-family: Inter-Bold;
  src: url(/preview/fonts/Inter-Bold.ttf);
}
@font-face {
  font-family: BarlowCondensed-Bold;
  src: url(/preview/fonts/BarlowCondensed-Bold.ttf);
}
