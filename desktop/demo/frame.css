@font-face {
  font-family: antoutline;
  src: url('@ant-design/icons-react-native/fonts/antoutline.ttf');
}
body {
  margin: 0;
  height: 100dvh;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  background: #000;
  font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}
aside {
  padding: 3px;
  background: #ffd27a;
  font-size: 12px;
  text-align: center;
}
#app,
main:not([hidden]) {
  flex: 1;
  min-height: 0;
  display: flex;
  flex-direction: column;
}
header,
nav {
  flex: none;
  display: flex;
  align-items: center;
  height: 56px;
  color: #fff;
}
header h1 {
  flex: 1;
  margin: 0;
  font-size: 18px;
  white-space: nowrap;
  overflow: hidden;
  text-overflow: ellipsis;
}
header h1:first-child {
  margin-inline-start: 16px;
}
header button,
nav button {
  height: 100%;
  padding: 0 14px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
header button:disabled,
nav [aria-selected='false'] {
  color: #a8a8a8;
}
.back::before {
  content: '‹';
  font-size: 32px;
  line-height: 1;
  padding: 0 6px;
}
nav button {
  flex: 1;
  min-width: 0;
  padding: 0;
  font-size: 12px;
  white-space: nowrap;
}
nav i {
  display: block;
  width: 24px;
  height: 24px;
  margin: 0 auto 2px;
  background: currentColor;
  mask-size: cover;
}
.pages {
  flex: 1 1 0;
  overflow: auto;
  background: #777;
}
.pages canvas {
  display: block;
  width: calc(100% - 16px);
  margin: 8px;
}
input,
textarea {
  outline: none;
  scroll-margin-block: 64px;
}
