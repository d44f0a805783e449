@font-face {
  font-family: Outfit-Regular;
  src: url('../../src/assets/fonts/Outfit-Regular.ttf');
}
@font-face {
  font-family: Outfit-Medium;
  src: url('../../src/assets/fonts/Outfit-Medium.ttf');
}
@font-face {
  font-family: Outfit-SemiBold;
  src: url('../../src/assets/fonts/Outfit-SemiBold.ttf');
}
@font-face {
  font-family: Outfit-Bold;
  src: url('../../src/assets/fonts/Outfit-Bold.ttf');
}
@font-face {
  font-family: Outfit-ExtraBold;
  src: url('../../src/assets/fonts/Outfit-ExtraBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  display: grid;
  place-items: center;
  height: 100%;
  overflow: hidden;
  background: #d9dce1;
}

/* The transform makes the body the containing block of modals. */
body {
  width: min(100vw, 390px);
  height: 100vh;
  margin: 0;
  overflow: hidden;
  transform: translateZ(0);
}

@media (min-width: 500px) {
  body {
    max-height: 844px;
    border-radius: 40px;
  }
}

#root {
  display: flex;
  height: 100%;
}

* {
  scrollbar-width: none;
  text-rendering: geometricPrecision;
}

input,
textarea {
  outline: none;
}
