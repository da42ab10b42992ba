:root {
  color-scheme: light dark;
  --desk: light-dark(#dcdce1, #121214);
  --card: light-dark(#ffffff, #232326);
  --control: light-dark(#f2f2f6, #323236);
  --text: light-dark(#000000, #ffffff);
  --secondary: light-dark(#404046, #c4c4cb);
  --tint: light-dark(#0a3c9e, #9cc3ff);
  --destructive: light-dark(#9c1408, #ffaaa1);
  --separator: light-dark(#d8d8dc, #3e3e40);
  --outline: light-dark(#76767c, #8e8e93);
}

body {
  margin: 0;
  background: var(--desk);
  color: var(--text);
  font:
    14px system-ui,
    sans-serif;
}

#preview {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 28px;
  padding: 20px 24px;
}

@media (width < 440px) {
  #preview {
    padding: 0;
  }
}
