html,
body,
#root {
  display: flex;
  width: 100%;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

@font-face {
  font-family: NotoSans-Bold;
  src: url('../../assets/fonts/NotoSans-Bold.ttf');
}

@font-face {
  font-family: NotoSans-Medium;
  src: url('../../assets/fonts/NotoSans-Medium.ttf');
}

@font-face {
  font-family: NotoSans-Regular;
  src: url('../../assets/fonts/NotoSans-Regular.ttf');
}

@font-face {
  font-family: NotoSansBengali-Bold;
  src: url('../../assets/fonts/NotoSansBengali-Bold.ttf');
}

@font-face {
  font-family: NotoSansBengali-Medium;
  src: url('../../assets/fonts/NotoSansBengali-Medium.ttf');
}

@font-face {
  font-family: NotoSansBengali-Regular;
  src: url('../../assets/fonts/NotoSansBengali-Regular.ttf');
}
