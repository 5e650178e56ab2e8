@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  text-rendering: geometricPrecision;
}

#root {
  display: flex;
}

/* Like a phone's, scroll bars take no space from the content. */
* {
  scrollbar-width: none;
}

/* In React Native, flex items do not shrink by default. */
svg {
  flex-shrink: 0;
}
