@font-face {
  font-family: 'Vazirmatn-Regular';
  src: url('vazirmatn/fonts/webfonts/Vazirmatn-Regular.woff2');
}
@font-face {
  font-family: 'Vazirmatn-SemiBold';
  src: url('vazirmatn/fonts/webfonts/Vazirmatn-SemiBold.woff2');
}
@font-face {
  font-family: 'Vazirmatn-Bold';
  src: url('vazirmatn/fonts/webfonts/Vazirmatn-Bold.woff2');
}
@font-face {
  font-family: 'Vazirmatn-ExtraBold';
  src: url('vazirmatn/fonts/webfonts/Vazirmatn-ExtraBold.woff2');
}
@font-face {
  font-family: 'Ionicons';
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}
/* On a phone, a field of several lines grows with its text. */
textarea {
  field-sizing: content;
}
/* A phone draws no ring inside a field; the kit marks focus on the field's border. */
input,
textarea {
  outline: none;
}
/* Or Chromium scrolls a sheet's clipped frame when a field gets focus while the sheet slides in. */
[role='dialog'] > div,
div:has(> [role='dialog']) {
  overflow: clip !important;
}
