@font-face {
  font-family: Feather;
  src: url('../node_modules/@react-native-vector-icons/feather/fonts/Feather.ttf');
}

:root {
  color-scheme: light dark;
  --page: light-dark(#fff, #0a0a0a);
  --card: light-dark(#fff, #171717);
  --tile: light-dark(#f5f5f5, #262626);
  --line: light-dark(#d9d9d9, #404040);
  --text: light-dark(#171717, #ededed);
  --muted: light-dark(#666, #a3a3a3);
  --accent: light-dark(#c23b35, #ff7b75);
  accent-color: var(--accent);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 -apple-system,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}

#root {
  display: flex;
}

/* A change inside a screen lays out nothing around it. Containing paint too would keep photos beside it from loading. */
[data-covered] {
  contain: size layout;
}

/* Like a phone, spend nothing on a screen that is behind another. */
[data-covered='true'] {
  visibility: hidden;
  content-visibility: hidden;
}

/* A tab's list mounts unseen, and would then be laid out afresh for each row that it measures. */
[data-covered] [data-covered] {
  animation: measurable 3s;
}

@keyframes measurable {
  from,
  to {
    content-visibility: visible;
  }
}

/* A phone's largest text size. Icons and pins stay as they are. */
[data-large-text='true'] #root {
  [dir='auto']:not(input, textarea, [data-icon], .pin-caption) {
    zoom: 2;

    /* Their maxFontSizeMultiplier. */
    &[data-capped] {
      zoom: 1.4;
    }
  }
  input,
  textarea {
    font-size: 2em;
    line-height: normal;
  }
}

.host-control {
  box-sizing: border-box;
  min-height: 36px;
  padding: 0 10px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.host-control.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--page);
  font-weight: 600;
}

.host-notice {
  position: fixed;
  inset: 60px 8px auto;
  z-index: 10;
  max-width: 420px;
  margin: auto;
  padding: 10px 14px;
  border-radius: 14px;
  background: #303030;
  color: #fff;
  overflow-wrap: anywhere;
  pointer-events: none;
}

.host-offer {
  display: flex;
  justify-content: center;
  gap: 8px;
  height: 44px;
  padding: 6px 8px;
  background: var(--tile);
}

body:has(> .host-offer) > #root {
  height: calc(100% - 56px);
}

.host-dialog {
  padding: 20px;
  border: 0;
  border-radius: 16px;
  background: var(--card);
  font-size: 16px;

  &::backdrop {
    background: rgb(0 0 0 / 50%);
  }
  form {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 16px 8px;
  }
  label {
    display: grid;
    grid-column: span 2;
    gap: 12px;
    font-weight: 600;
  }
  .host-control {
    min-height: 48px;
  }
}
