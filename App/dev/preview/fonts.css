/*
 * The app names one family, as on a phone, so a browser would set Greek and
 * Japanese in its serif font. Faces that share a name fill each other's gaps,
 * the last one first.
 */
@font-face {
  font-family: AtkinsonHyperlegibleNext-Regular;
  src:
    local('Noto Sans CJK JP'), local('HiraginoSans-W3'),
    local('Yu Gothic Regular');
}
@font-face {
  font-family: AtkinsonHyperlegibleNext-Regular;
  src:
    local('Arial'), local('Noto Sans Regular'), local('Liberation Sans'),
    local('DejaVu Sans');
}
@font-face {
  font-family: AtkinsonHyperlegibleNext-Regular;
  src: url('../../assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf');
}

@font-face {
  font-family: AtkinsonHyperlegibleNext-Bold;
  src:
    local('Noto Sans CJK JP Bold'), local('HiraginoSans-W6'),
    local('Yu Gothic Bold'), local('Noto Sans CJK JP');
}
@font-face {
  font-family: AtkinsonHyperlegibleNext-Bold;
  src:
    local('Arial Bold'), local('Noto Sans Bold'), local('Liberation Sans Bold'),
    local('DejaVu Sans Bold'), local('DejaVu Sans');
}
@font-face {
  font-family: AtkinsonHyperlegibleNext-Bold;
  src: url('../../assets/fonts/AtkinsonHyperlegibleNext-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
