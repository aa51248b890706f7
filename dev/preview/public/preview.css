html,
body,
#phone,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
#root {
  position: relative;
  display: flex;
  overflow: clip;
}
#controls {
  display: none;
}

/* A phone has no scroll bars beside the content, no code ligatures and no outline around an input. */
#root * {
  scrollbar-width: none;
  font-variant-ligatures: none;
}
#root input,
#root textarea {
  outline: none;
}

@media (min-width: 720px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: #39393d;
  }
  #phone {
    width: 390px;
    height: min(844px, 100vh - 48px);
    overflow: clip;
    border: 10px solid #0b0b0c;
    border-radius: 32px;
  }
  #controls {
    display: grid;
    gap: 6px;
    width: 230px;
    max-height: 96vh;
    overflow: auto;
    color: #fff;
    font:
      13px system-ui,
      sans-serif;
    color-scheme: dark;
  }
  #controls h2 {
    margin: 10px 0 0;
    color: #c7c7cc;
    font-size: 11px;
    letter-spacing: 0.5px;
    text-transform: uppercase;
  }
  #controls button,
  #controls label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    padding: 9px 12px;
    border: 0;
    border-radius: 8px;
    background: #1c1c1e;
    color: inherit;
    font: inherit;
    text-align: left;
    cursor: pointer;
  }
  #controls button:active {
    opacity: 0.6;
  }
}
