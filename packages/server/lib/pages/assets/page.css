@font-face {
  font-family: Atkinson;
  font-weight: 400;
  font-display: swap;
  src: url(/fonts/latin-ext-400.woff2);
  unicode-range: U+100-24F, U+1E00-1EFF;
}
@font-face {
  font-family: Atkinson;
  font-weight: 700;
  font-display: swap;
  src: url(/fonts/latin-ext-700.woff2);
  unicode-range: U+100-24F, U+1E00-1EFF;
}
@font-face {
  font-family: Atkinson;
  font-weight: 400;
  font-display: swap;
  src: url(/fonts/latin-400.woff2);
  unicode-range: U+0-FF, U+131, U+152-153, U+2000-206F, U+20AC;
}
@font-face {
  font-family: Atkinson;
  font-weight: 700;
  font-display: swap;
  src: url(/fonts/latin-700.woff2);
  unicode-range: U+0-FF, U+131, U+152-153, U+2000-206F, U+20AC;
}

:root {
  color-scheme: light dark;
  --page: #f2f2f6;
  --card: #fff;
  --text: #000;
  --secondary: #4a4a50;
  --tint: #0b45b5;
  --wash: #dfe5f1;
  --destructive: #9c1408;
  --separator: #c7c7c9;
  --outline: #76767c;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #000;
    --card: #1c1c1e;
    --text: #fff;
    --secondary: #b8b8bf;
    --tint: #8ab8ff;
    --wash: #252930;
    --destructive: #ff9c92;
    --separator: #3e3e40;
    --outline: #8e8e93;
  }
}

* {
  box-sizing: border-box;
}
body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 32px 16px;
  background: var(--page);
  color: var(--text);
  font:
    1.25rem/1.5 Atkinson,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  margin: 0 0 16px;
  font-size: 2.125rem;
  line-height: 1.2;
}
h2 {
  margin: 24px 0 8px;
  font-size: inherit;
}
a {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 64px;
  padding: 12px 0;
  color: var(--tint);
}
:focus-visible {
  outline: 3px solid var(--tint);
  outline-offset: 2px;
}
a:active,
button:active {
  opacity: 0.7;
}
svg {
  width: 65%;
  fill: none;
  stroke: var(--tint);
  stroke-width: 2.4;
  stroke-linecap: round;
}
audio {
  width: 100%;
  height: 64px;
}
audio::-webkit-media-controls-enclosure {
  border-radius: 8px;
  background: var(--card);
}
footer {
  margin-top: 40px;
}
dd {
  margin: 0;
}
dt,
.detail {
  margin: 0 0 4px;
  color: var(--secondary);
  font-size: 1.0625rem;
}
[role='status'] {
  margin: 16px 0;
  color: var(--destructive);
}

.pill {
  width: 100%;
  min-height: 96px;
  border: 2px solid var(--outline);
  border-radius: 48px;
  background: #ffd633;
  color: #000;
  font: inherit;
  font-size: 1.75rem;
  font-weight: 700;
  cursor: pointer;
}
.pill::before {
  content: '';
  display: inline-block;
  width: 0.7em;
  height: 0.7em;
  margin-right: 0.5em;
  background: currentColor;
  clip-path: polygon(0 0, 100% 50%, 0 100%);
}
.speaking::before {
  clip-path: none;
}
.playing::before {
  box-sizing: border-box;
  border-inline: 0.25em solid;
  background: none;
  clip-path: none;
}
.card {
  display: flow-root;
  margin: 0;
  padding: 0 16px;
  border-radius: 8px;
  background: var(--card);
}
.card p {
  margin: 16px 0;
}
.card p + a {
  margin-top: -12px;
}
.rows {
  list-style: none;
}
.rows > * + * {
  border-top: 1px solid var(--separator);
}
.rows > div {
  padding: 12px 0;
}
.rows a {
  text-decoration: none;
}
[aria-current='true'] {
  color: var(--text);
  font-weight: 700;
}
[aria-current='true']::after {
  content: '';
  width: 8px;
  height: 18px;
  margin: 0 8px 6px;
  border: solid var(--tint);
  border-width: 0 3px 3px 0;
  transform: rotate(45deg);
}
.reference {
  font-size: 1.75rem;
  font-weight: 700;
  letter-spacing: 0.05em;
  user-select: all;
}
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 0 0 8px;
  font-weight: 700;
}
.tile,
.emblem {
  display: grid;
  place-items: center;
  width: 40px;
  aspect-ratio: 1;
  border-radius: 8px;
  background: var(--wash);
}
.emblem {
  width: 140px;
  margin: 16px auto 32px;
  border-radius: 50%;
}
