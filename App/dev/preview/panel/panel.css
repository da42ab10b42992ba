.panel {
  display: flex;
  flex: 1 1 320px;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 12px;
  max-width: 860px;
  font-size: 13px;
  line-height: 1.35;
  overflow-wrap: anywhere;

  h2,
  p,
  ol {
    margin: 0;
    padding: 0;
  }

  h2 {
    margin-bottom: 4px;
    font-size: 15px;
  }

  a {
    flex: none;
    color: var(--tint);
  }

  small {
    display: block;
    color: var(--secondary);
    font-size: 12px;
  }

  button,
  select,
  [type='text'],
  [type='url'] {
    box-sizing: border-box;
    min-height: 28px;
    padding: 0 10px;
    border: 1px solid var(--outline);
    border-radius: 6px;
    background: var(--control);
    color: var(--text);
    font: inherit;
  }

  button {
    flex: none;
    color: var(--tint);
    font-weight: 600;
    cursor: pointer;

    &:active,
    &:disabled {
      opacity: 0.5;
    }

    &.primary {
      min-height: 38px;
      margin: 6px 0;
      background: #ffd633;
      color: #000000;
    }
  }

  select {
    width: 136px;
  }

  [type='text'],
  [type='url'] {
    flex: 1;
    min-width: 0;
    background: none;
  }

  [type='checkbox'] {
    flex: none;
    width: 18px;
    height: 18px;
    margin: 0;
    accent-color: var(--tint);
  }

  [role='alert'] {
    margin-top: 4px;
    color: var(--destructive);
  }

  [role='log'] {
    height: 220px;
    overflow-y: auto;
    font:
      12px/1.4 ui-monospace,
      monospace;

    &:empty::before {
      color: var(--secondary);
      content: 'What the phone plays, speaks and announces appears here.';
    }

    p {
      padding: 3px 0;
      border-top: 1px solid var(--separator);
    }
  }

  .introduction {
    display: flex;
    flex: 1 0 100%;
    justify-content: space-between;
    gap: 12px;
  }

  .column {
    display: grid;
    flex: 1 1 320px;
    gap: 12px;
  }

  .card {
    display: flex;
    flex-direction: column;
    gap: 4px;
    min-width: 0;
    padding: 12px 14px;
    border-radius: 10px;
    background: var(--card);
  }

  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 10px;
    min-height: 25px;
  }

  .buttons {
    display: grid;
    grid-auto-columns: 1fr;
    grid-auto-flow: column;
    gap: 8px;
    margin-top: 4px;
  }

  .tags {
    max-height: 560px;
    overflow-y: auto;

    li {
      padding: 6px 2px 6px 0;
      border-top: 1px solid var(--separator);
    }
  }
}
