@font-face {
  font-family: IBMPlexSans-Regular;
  src: url('../assets/fonts/IBMPlexSans-Regular.ttf');
}

@font-face {
  font-family: IBMPlexSans-Medium;
  src: url('../assets/fonts/IBMPlexSans-Medium.ttf');
}

@font-face {
  font-family: IBMPlexSans-SemiBold;
  src: url('../assets/fonts/IBMPlexSans-SemiBold.ttf');
}

body {
  margin: 0;
  overflow: hidden;
  text-rendering: geometricPrecision;
  user-select: none;
}

#root {
  display: flex;
  height: 100dvh;
}

#root:has(.phone-frame) {
  color-scheme: light dark;
  background: light-dark(#bcc8c9, #2c383d);
}

.phone-frame {
  width: 390px;
  height: min(844px, 100dvh - 32px);
  margin: auto;
  border: 0;
  border-radius: 28px;
}

/* As on a phone, selected text keeps its colour. */
::selection {
  background: #14a9b855;
}
