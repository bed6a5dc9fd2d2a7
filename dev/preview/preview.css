@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../src/assets/fonts/Inter-ExtraBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
}

/* A device draws no focus ring around a text field. */
#app input,
#app textarea {
  outline: none;
}

#panel details {
  position: fixed;
  z-index: 10000;
  top: 0;
  left: 50%;
  transform: translateX(-50%);
  padding: 2px 12px;
  border-radius: 0 0 8px 8px;
  background: #111827;
  color: #ffffff;
  font: 12px/1.6 Inter-Regular;
  opacity: 0.55;
}

#panel details:hover,
#panel details[open] {
  opacity: 1;
}

#panel summary {
  cursor: pointer;
}

#panel label,
#panel p {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  margin: 8px 0;
}
