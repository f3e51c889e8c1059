@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/600.css';
@import '@fontsource/roboto/700.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #0c0d0e;
  color: #fff;
  font:
    15px/20px Roboto,
    sans-serif;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* As on a phone, text in a row shrinks only when its style says so. */
:where([dir='auto']:not(input, textarea)) {
  flex-shrink: 0;
  max-width: 100%;
}

/* Fields draw their own focus state, as on a phone. */
input,
textarea {
  outline: none;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset'] {
  padding: 47px 0 24px !important;
}

/* FlashList mounts every row of a screen whose measured height is 0. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

/* It also ignores `selectionColor`. */
::selection {
  background: #8dc28a66;
}

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 47px;
  padding: 0 28px;
  font-weight: 600;
  pointer-events: none;
}

.battery {
  width: 20px;
  height: 8px;
  padding: 1px;
  border: 1px solid;
  border-radius: 4px;
  background: currentcolor content-box;
}

.desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;

  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 32px);
    border: 6px solid #24272c;
    border-radius: 44px;
  }

  aside {
    width: 360px;
    max-height: 100vh;
    overflow: auto;
  }

  p {
    color: #9a9ea5;
  }

  [role='alert'] {
    color: #f0827e;
  }

  ul {
    padding: 0;
  }

  li {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    margin-bottom: 8px;
    padding: 12px 16px;
    border-radius: 14px;
    background: #1e2024;
  }

  button {
    display: block;
    padding: 0;
    border: 0;
    background: none;
    color: #bdc3cb;
    font: inherit;
    cursor: copy;
  }

  output button {
    color: #8dc28a;
    font-size: 20px;
    font-weight: 700;
  }
}
