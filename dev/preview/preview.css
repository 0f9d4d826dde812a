@font-face {
  font-family: 'Fraunces-Regular';
  src: url('../../assets/fonts/Fraunces-Regular.ttf');
}

@font-face {
  font-family: 'HankenGrotesk-Bold';
  src: url('../../assets/fonts/HankenGrotesk-Bold.ttf');
}

@font-face {
  font-family: 'HankenGrotesk-Medium';
  src: url('../../assets/fonts/HankenGrotesk-Medium.ttf');
}

@font-face {
  font-family: 'HankenGrotesk-Regular';
  src: url('../../assets/fonts/HankenGrotesk-Regular.ttf');
}

@font-face {
  font-family: 'HankenGrotesk-SemiBold';
  src: url('../../assets/fonts/HankenGrotesk-SemiBold.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  background: #8d8274;
}

#root {
  display: flex;
  max-width: 430px;
  height: 100%;
  margin: 0 auto;
  overflow: clip;
}

/* A phone draws no focus outline on text inputs and no permanent scrollbars. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}
