@font-face {
  font-family: Nunito;
  font-weight: 500;
  src: url('../src/assets/fonts/Nunito-Medium.ttf');
}

@font-face {
  font-family: Nunito;
  font-weight: 700;
  src: url('../src/assets/fonts/Nunito-Bold.ttf');
}

@font-face {
  font-family: Nunito;
  font-weight: 800;
  src: url('../src/assets/fonts/Nunito-ExtraBold.ttf');
}

html {
  height: 100%;
  background: #e9dfd2;
}

/* The transform makes the body the containing block of modals, which are fixed-position. */
body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

/* Phones draw scroll indicators over the content, and have no resize handles. */
* {
  scrollbar-width: none;
}

textarea {
  field-sizing: content;
}

.system-notification {
  position: fixed;
  z-index: 10000;
  inset: 8px 8px auto;
  padding: 12px 16px;
  border-radius: 16px;
  background: #2b2b2e;
  color: #fff;
  font: 14px/20px system-ui;
  white-space: pre-line;
  cursor: pointer;
}

.date-time-input {
  padding: 12px;
  font: 20px Nunito;
}
