.watch {
  flex: none;
  width: fit-content;
  padding: 56px 10px;
  /* The strap. */
  background: linear-gradient(transparent, #c23b35 14% 86%, transparent)
    center / 140px no-repeat;
  color: var(--text);
  color-scheme: dark;
  font-size: 15px;
  line-height: 1.25;
  overflow-wrap: anywhere;
}

:where(.watch) {
  & :where(h2, h3, ul, button) {
    margin: 0;
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    list-style: none;
  }
  h3 {
    font-size: 16px;
    font-weight: 600;
  }
  small {
    color: var(--muted);
    font-size: 13px;
  }
  button {
    display: flex;
    align-items: center;
    min-height: 44px;
    cursor: pointer;

    &:active {
      opacity: 0.7;
    }
  }
}

.watch-case {
  position: relative;
  display: grid;
  grid-template: 44px 204px / 204px;
  border: 8px solid #000;
  border-radius: 52px;
  background: #000;
  box-shadow:
    0 0 0 3px #525252,
    0 10px 24px rgb(0 0 0 / 25%);

  /* The crown. */
  &::after {
    content: '';
    position: absolute;
    inset: 48px -18px auto auto;
    width: 7px;
    height: 40px;
    border-radius: 0 4px 4px 0;
    background: #737373;
  }
  header {
    display: flex;
    align-items: center;
    padding: 0 16px;
    color: var(--accent);
    font-size: 17px;
    font-weight: 600;
  }
}

.watch-face {
  display: grid;
  padding: 0 4px 10px;
  border-radius: 0 0 44px 44px;
  overflow-y: auto;
  scrollbar-width: none;
}

.watch-mark {
  width: 18px;
  height: 18px;
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;

  &.back {
    margin-left: -5px;
  }
}

.watch-stars {
  display: flex;
  align-items: center;
  gap: 3px;
  font-size: 14px;

  svg {
    width: 14px;
    color: var(--accent);
    fill: currentcolor;
  }
  .star {
    color: #f8b84e;
  }
}

.watch-row {
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 2px;
  width: 100%;
  margin-bottom: 4px;
  padding: 9px 12px;
  border-radius: 14px;
  background: var(--tile);
  text-align: start;

  strong {
    display: -webkit-box;
    width: 100%;
    overflow: hidden;
    font-weight: 600;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }
}

.watch-distance {
  color: var(--accent);
  font-size: 14px;
}

.watch-notice {
  display: grid;
  align-content: start;
  justify-items: center;
  gap: 6px;
  padding: 12px 8px 0;
  text-align: center;

  svg {
    padding: 12px;
    border-radius: 50%;
    background: color-mix(in srgb, currentcolor 16%, transparent);
    color: var(--accent);
    overflow: visible;
  }
}

.watch-place {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 0 12px;

  h3 {
    font-size: 18px;
  }
  button {
    justify-content: center;
    gap: 6px;
    margin: auto -4px 0;
    border-radius: 22px;
    background: var(--accent);
    color: var(--page);
    font-weight: 600;
  }
}
