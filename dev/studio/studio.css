.studio {
  display: flex;
  flex: 1;
  min-width: 0;
  background: light-dark(#f1efec, #1c1c1e);

  aside {
    display: grid;
    flex: none;
    gap: 18px;
    align-content: start;
    width: 228px;
    padding: 20px;
    overflow-y: auto;
    border-right: 1px solid var(--line);
    background: var(--page);

    header {
      display: flex;
      gap: 12px;
      align-items: center;
    }
    img {
      width: 44px;
      border-radius: 11px;
    }
    h1 {
      margin: 0;
      font-size: 18px;
    }
    h2,
    p {
      margin: 0;
      color: var(--muted);
      font-size: 12px;
    }
    h2 {
      letter-spacing: 0.05em;
      text-transform: uppercase;
    }
    section {
      display: grid;
      gap: 4px;
    }
    label {
      display: flex;
      align-items: center;
      justify-content: space-between;
      min-height: 26px;
    }
    select {
      width: 136px;
      min-height: 32px;
    }
    input[type='number'] {
      width: 112px;
    }

    input[type='checkbox'] {
      width: 17px;
      height: 17px;
    }
    .buttons {
      display: grid;
      grid-template-columns: 1fr auto;
      gap: 8px;
    }
    .primary {
      grid-column: span 2;
    }
  }

  main {
    display: flex;
    flex: 1;
    gap: 20px;
    align-items: center;
    justify-content: safe center;
    padding: 16px;
    overflow-x: auto;

    & > * {
      flex: none;
    }
  }

  iframe {
    max-height: calc(100% - 20px);
    border: 10px solid #111;
    border-radius: 34px;
    background: var(--page);
    box-shadow:
      0 0 0 1px #555,
      0 16px 40px rgb(0 0 0 / 20%);
  }
}
