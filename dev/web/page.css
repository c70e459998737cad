@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  color-scheme: light dark;
}

body {
  display: flex;
  flex-direction: column;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

/* Notices push the app down, so that they never cover a control. */
#notices {
  max-height: 30dvh;
  overflow-y: auto;
}

#notices button {
  display: grid;
  width: 100%;
  padding: 10px 16px;
  border: 0;
  border-bottom: 1px solid #49454f;
  background: #313033;
  color: #f4eff4;
  font: 14px/20px system-ui, sans-serif;
  text-align: start;
  cursor: pointer;
}
