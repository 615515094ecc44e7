@font-face {
  font-family: Rubik-Regular;
  src: url('../../src/assets/fonts/Rubik-Regular.ttf');
}

@font-face {
  font-family: Rubik-Medium;
  src: url('../../src/assets/fonts/Rubik-Medium.ttf');
}

@font-face {
  font-family: Rubik-SemiBold;
  src: url('../../src/assets/fonts/Rubik-SemiBold.ttf');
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
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

.workbench {
  display: flex;
  gap: 48px;
  justify-content: center;
  align-items: center;
  height: 100%;
  background: #e6e9f2;
  color: #14213d;
  font: 16px/22px Rubik-Regular;
}

.workbench iframe {
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100% - 40px);
  border: 6px solid #14213d;
  border-radius: 36px;
  background: #fff;
}

.workbench aside {
  display: flex;
  flex-direction: column;
  gap: 10px;
  width: 280px;
  max-height: 100%;
  overflow-y: auto;
}

.workbench h1 {
  font: 28px/34px Rubik-SemiBold;
}

.workbench h2 {
  margin-top: 12px;
  font-family: Rubik-Medium;
}

.workbench button,
.workbench select {
  padding: 10px 16px;
  border-radius: 14px;
  background: #fff;
  text-align: left;
}

.workbench button:hover {
  background: #e8f2fe;
}

.workbench small {
  display: block;
  color: #3a4763;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}
