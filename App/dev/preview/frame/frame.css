.phone {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  overflow: clip;
  border-radius: 24px;
  background: light-dark(#f2f2f6, #000000);
  box-shadow: 0 0 0 6px light-dark(#1c1c1e, #55555a);
}

.status-bar {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: space-between;
  height: 44px;
  padding: 0 24px;
  font-size: 13px;
  font-weight: 600;

  .small & {
    height: 20px;
  }

  /* On a phone, the open page's banner continues behind the status bar. */
  .phone:has([data-testid='banner']:not([aria-hidden='true'] *)) & {
    background: #ffd633;
    color: #000000;
  }
}

.app {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  /* Keeps the app's overlays inside the frame. */
  contain: strict;

  /* Without a size, a list under another screen would mount all its rows. */
  [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }

  /* A phone takes away the tabs behind the open one, and so their controls. */
  [style*='z-index: -1'] {
    visibility: hidden;
  }

  /* A phone draws the screen reader's focus only while that is on. */
  [tabindex='-1'] {
    outline: none;
  }

  /* A phone's field grows with its text, and has no ring but the app's own. */
  textarea {
    field-sizing: content;
    outline: none;
  }

  /* A browser has no switch of its own, so this draws the iPhone's. */
  :has(> input[role='switch']) {
    width: 52px !important;
    height: 32px !important;

    > :nth-child(1) {
      height: 100%;
      border-radius: 16px !important;
    }

    > :nth-child(2) {
      width: 26px !important;
      height: 26px !important;
      margin: 3px !important;
      box-shadow: none;
    }

    &:has(:checked) > :nth-child(2) {
      left: 20px;
    }

    > input {
      display: none;
    }
  }
}

.keyboard {
  display: grid;
  flex: none;
  place-content: center;
  height: 40%;
  background: var(--separator);
}

.home-screen {
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  padding: 24px;
  color: var(--secondary);
  text-align: center;

  button {
    display: grid;
    justify-items: center;
    gap: 10px;
    padding: 12px;
    border: 0;
    background: none;
    color: var(--text);
    font:
      600 16px system-ui,
      sans-serif;
    cursor: pointer;
  }

  img {
    width: 84px;
    border-radius: 19px;
  }
}

.scrim {
  position: absolute;
  inset: 0;
  display: grid;
  align-items: center;
  padding: 32px;
  overflow-y: auto;
  background: rgb(0 0 0 / 50%);

  &.from-bottom {
    align-items: end;
    padding: 8px;
  }
}

.system-dialog {
  display: grid;
  gap: 8px;
  padding: 20px 16px 16px;
  border-radius: 20px;
  background: var(--card);
  font-size: 15px;
  text-align: center;
  overflow-wrap: anywhere;

  h2 {
    margin: 0;
    font-size: 18px;
  }

  p {
    margin: 0 0 8px;
    line-height: 1.4;
    white-space: pre-line;
  }

  button {
    min-height: 48px;
    border: 0;
    border-radius: 12px;
    background: var(--control);
    color: var(--tint);
    font:
      600 16px system-ui,
      sans-serif;
    cursor: pointer;
  }

  .destructive {
    color: var(--destructive);
  }
}
