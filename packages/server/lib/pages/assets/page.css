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
  --tint: #093c9e;
  --tonal: #dce6fa;
  --separator: #d4d4d8;
  --badge: #e2e2e8;
  --soon: #ffe9b0;
  --on-soon: #573600;
  --past: #fddfdb;
  --on-past: #7a0f06;
  --yellow: #ffd633;
  --bar-height: 128px;
  scroll-padding: 16px 0 calc(var(--bar-height) + 16px);
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #000;
    --card: #1c1c1e;
    --text: #fff;
    --secondary: #b8b8bf;
    --tint: #a9caff;
    --tonal: #1b2f55;
    --separator: #3e3e40;
    --badge: #303034;
    --soon: #453000;
    --on-soon: #ffdd87;
    --past: #511510;
    --on-past: #ffc4bd;
  }
}

* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 24px 16px calc(var(--bar-height) + 16px);
  background: var(--page);
  color: var(--text);
  font:
    1.25rem/1.35 Atkinson,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  margin: 0 0 16px;
  font-size: min(2.125rem, 1rem + 6vw);
  line-height: 1.15;
}
h2 {
  margin: 24px 0 8px;
  font-size: inherit;
}
a {
  display: flex;
  align-items: center;
  min-height: 64px;
  color: var(--tint);
}
button {
  border: 0;
  font: inherit;
}
button,
summary {
  cursor: pointer;
}
:focus-visible {
  outline: 3px solid var(--tint);
  outline-offset: 2px;
}
:is(a, button, summary):active {
  opacity: 0.7;
}
audio {
  width: 100%;
  height: 64px;
}
dl > div {
  padding: 12px 0;
}
dd {
  margin: 0;
}
dt,
.detail {
  margin: 0;
  color: var(--secondary);
  font-size: 1.0625rem;
}
[role='status'] {
  margin: 0;
}
[role='status']:not(:empty) {
  margin-top: 8px;
  padding: 16px;
  border-radius: 14px;
  background: var(--past);
  color: var(--on-past);
  font-weight: 700;
}
.offscreen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.card {
  display: flow-root;
  margin: 12px 0;
  padding: 0 16px;
  border-radius: 14px;
  background: var(--card);
}
.prose {
  padding: 8px;
}
.prose > * {
  margin: 0;
  padding: 8px;
  border-radius: 10px;
}
.prose .spoken {
  background: var(--tonal);
  color: var(--tint);
  font-weight: 700;
}
.rows {
  container-type: inline-size;
  list-style: none;
}
.rows > * + *,
details > a {
  border-top: 1px solid var(--separator);
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 64px;
  padding: 12px 0;
  color: inherit;
  text-decoration: none;
}
details > a {
  margin-left: 52px;
}
summary::-webkit-details-marker {
  display: none;
}
.label {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 12px;
}
.chevron::after,
[aria-current='true']::after {
  content: '';
  width: 9px;
  height: 9px;
  margin-right: 4px;
  border: solid var(--secondary);
  border-width: 0 2px 2px 0;
  transform: rotate(-45deg);
}
[open] > .chevron::after {
  transform: rotate(45deg);
}
[aria-current='true'] {
  font-weight: 700;
}
[aria-current='true']::after {
  height: 18px;
  border-color: var(--tint);
  border-width: 0 3px 3px 0;
  transform: rotate(45deg);
}

.icon {
  flex: none;
  width: 1.2em;
  max-width: 36px;
  fill: currentColor;
}
.tile,
.emblem {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  aspect-ratio: 1;
  border-radius: 10px;
  color: #fff;
  font-size: 20px;
  font-weight: 700;
}
.emblem {
  width: 132px;
  margin: 32px auto 20px;
  border-radius: 50%;
}
.emblem .icon {
  width: 76px;
  max-width: none;
}
@container (width < 9em) {
  .tile:not(.step) {
    display: none;
  }
  details > a {
    margin-left: 0;
  }
}
.blue {
  background: #1f5bd0;
}
.purple {
  background: #7440c0;
}
.teal {
  background: #0a7480;
}
.pink {
  background: #b82a6b;
}
.grey {
  background: #63636b;
}
.step {
  background: var(--tonal);
  color: var(--tint);
}
.badge {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  margin: 0 0 4px;
  padding: 4px 10px;
  border-radius: 8px;
  background: var(--badge);
  font-size: 1.0625rem;
  font-weight: 700;
}
.soon {
  background: var(--soon);
  color: var(--on-soon);
}
.past {
  background: var(--past);
  color: var(--on-past);
}

.bar {
  position: fixed;
  inset: auto 0 0;
  z-index: 1;
  padding: 12px 16px 19px;
  border-top: 1px solid var(--separator);
  background: var(--card);
}
.pill {
  display: block;
  width: min(100%, 38rem);
  min-height: 96px;
  margin: 0 auto;
  padding: 0 16px;
  border-radius: 48px;
  background: var(--yellow);
  box-shadow: 0 5px #c79a00;
  color: #000;
  font-size: min(1.75rem, 11vw);
  font-weight: 700;
  line-height: 1.1;
}
.pill > span,
.tonal {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
}
.tonal {
  width: 100%;
  min-height: 64px;
  padding: 8px 12px;
  border-radius: 14px;
  background: var(--tonal);
  color: var(--tint);
  font-size: 1.0625rem;
  font-weight: 700;
  text-decoration: none;
}
.buttons {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 10rem), 1fr));
  gap: 10px;
}

.player {
  padding: 16px;
}
progress {
  display: block;
  width: 100%;
  height: 12px;
  border: 0;
  border-radius: 6px;
  overflow: hidden;
  background: var(--badge);
  appearance: none;
}
::-webkit-progress-bar {
  background: none;
}
::-webkit-progress-value {
  background: var(--tint);
}
::-moz-progress-bar {
  background: var(--tint);
}
.times {
  display: flex;
  justify-content: space-between;
  margin: 6px 0 10px;
}

.result {
  text-wrap: balance;
  text-align: center;
}
.reference {
  font-size: 1.75rem;
  font-weight: 700;
  letter-spacing: 0.05em;
  user-select: all;
}
.links {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 16px;
  margin-top: 24px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  color: inherit;
  font-weight: 700;
  text-decoration: none;
}
.mark {
  flex: none;
  width: 40px;
  border-radius: 10px;
  background: var(--yellow);
}
.hero {
  display: grid;
  justify-items: center;
  margin-bottom: 24px;
  padding: 24px 16px;
  border-radius: 28px;
  background: var(--yellow);
  color: #000;
}
.hero .brand {
  gap: 6px;
  margin: 0;
  font-size: 30px;
}
.hero .mark {
  width: 52px;
}
.hero > svg {
  width: min(100%, 340px);
}
