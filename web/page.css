@font-face {
  font-family: AtkinsonHyperlegibleNext-Regular;
  src: url('../assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf');
}
@font-face {
  font-family: AtkinsonHyperlegibleNext-Bold;
  src: url('../assets/fonts/AtkinsonHyperlegibleNext-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  color-scheme: light dark;
}

/* A phone's column, also in a wide window. */
#root {
  display: flex;
  max-width: 600px;
  margin: auto;
}
