@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  color-scheme: light dark;
  font-family: system-ui, sans-serif;
}
body {
  margin: 0;
  height: 100dvh;
  display: flex;
  overflow: hidden;
}
#app {
  flex: 1;
  min-width: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
}
#app > p {
  margin: auto;
  padding: 24px;
  text-align: center;
}
/* A pinch belongs to the photo viewer. The property is not inherited across scroll containers. */
#app * {
  touch-action: pan-x pan-y;
}
#app input,
#app textarea,
#app [tabindex='-1'] {
  outline: none;
}
/* A covered screen keeps its layout, as on a phone. With display: none, its list would measure
   rows of zero height and mount ever more of them. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
#panel {
  display: none;
}
#shared-text {
  width: min(480px, 80vw);
  border-radius: 8px;
}
#shared-text h2 {
  margin: 0;
  font-size: 1rem;
}
#shared-text pre {
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
#shared-text button {
  padding: 12px 24px;
  font: inherit;
}

/* A desktop shows a phone frame. A tablet gives the app its whole screen. */
@media (min-width: 900px) and (not (pointer: coarse)) {
  body {
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: light-dark(#dde4e1, #242d2b);
  }
  #app {
    flex: none;
    width: 390px;
    height: min(844px, 100dvh - 40px);
    border: 10px solid #111;
    border-radius: 36px;
  }
  #panel {
    display: grid;
    gap: 12px;
    width: 240px;
  }
  #panel label {
    display: grid;
    gap: 4px;
  }
  #panel h2,
  #panel p {
    margin: 0;
  }
  #panel button,
  #panel select {
    padding: 8px;
    font: inherit;
  }
}
