@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #93b5b3;
}

body:has([data-night]) {
  background: #10191a;
}

/* Browsers draw the ring in two tones, so it shows on dark and pale grounds alike. */
:focus-visible {
  outline-color: #0f7a72;
}

[aria-invalid='true']:focus-visible {
  outline-color: #a3241c;
}

input {
  text-overflow: ellipsis;
}

/* A form's text areas grow with their text, as they do on a phone. */
textarea[aria-invalid] {
  field-sizing: content;
}

#app {
  display: flex;
  height: 100%;
  max-width: 820px;
  margin: 0 auto;
  background: #c8dad3;
  box-shadow: 0 0 24px rgb(8 74 69 / 30%);
}

/* A hidden screen keeps its layout and scroll position, costs nothing, and cannot take the focus. */
[aria-hidden='true'] [data-screen] {
  content-visibility: hidden;
}

#printed {
  display: none;
}

@media print {
  html:has(#printed),
  body:has(#printed) {
    height: auto;
    overflow: visible;
    background: none;
  }

  body:has(#printed) > * {
    display: none !important;
  }

  body:has(#printed) > #printed {
    display: block !important;
  }
}
