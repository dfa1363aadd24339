html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
}

/* The app: as on a phone, a drag selects no text and scrollbars take no width. */

#app {
  -webkit-user-select: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

#app * {
  scrollbar-width: none;
}

/* The filter picks black or white from the pixels below, since expo-status-bar is inert here. */
.status-bar,
.home-indicator {
  position: fixed;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

.status-bar {
  inset: 0 0 auto;
  mask: url("/status-bar.svg") center / min(100%, 390px) no-repeat;
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
}

/* The pager */

.pager {
  position: absolute;
  inset: 0;
  overflow: clip;
}

/* A scroll container resets the inherited touch-action, so every descendant declares it. */
.pager,
.pager * {
  touch-action: pan-y;
}

.pager-track,
.pager-page {
  position: absolute;
  width: 100%;
  height: 100%;
}

.pager-page > * {
  height: 100%;
}

@media (prefers-reduced-motion: no-preference) {
  .pager-track[data-animated="true"] {
    transition: transform 220ms ease-out;
  }
}

/* The wide window: phone frame and controls */

.shell {
  --accent: #14584a;
  --muted: #59635e;
  --surface: #fffdf8;
  --border: #d6cebb;
  display: flex;
  flex: 1;
  gap: 44px;
  align-items: center;
  justify-content: center;
  background: radial-gradient(circle at 35% 40%, #efeadd, #d9d3c5);
  color: #1b2622;
  font:
    14px/1.45 system-ui,
    sans-serif;
}

.phone {
  position: relative;
  flex: none;
  margin-inline: 12px;
  border-radius: 50px;
  background: #14584a;
  box-shadow:
    0 0 0 10px #0c0f0e,
    0 0 0 12px #5b625f,
    0 30px 70px 12px rgb(27 38 34 / 35%);
}

.phone iframe {
  display: block;
  border: 0;
  border-radius: inherit;
}

.phone::after {
  content: "";
  position: absolute;
  top: 11px;
  left: calc(50% - 56px);
  width: 112px;
  height: 30px;
  border-radius: 15px;
  background: #0c0f0e;
}

.controls {
  display: grid;
  gap: 10px;
  box-sizing: border-box;
  width: 392px;
  max-height: 100%;
  padding: 16px 4px;
  overflow-y: auto;
}

.controls h1,
.controls h2,
.controls p {
  margin: 0;
}

.controls h1 {
  color: var(--accent);
  font-size: 26px;
}

.controls h2 {
  font-size: 14px;
}

.controls p {
  color: var(--muted);
}

.controls section {
  display: grid;
  gap: 8px;
  padding: 12px 14px;
  border-radius: 16px;
  background: var(--surface);
}

.controls .button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.controls button {
  min-height: 34px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.controls button:hover {
  border-color: var(--accent);
}

.controls button[aria-pressed="true"] {
  border-color: var(--accent);
  background: var(--accent);
  color: #fff;
}

.controls .device-output {
  padding: 8px 12px;
  border: 0;
  border-radius: 10px;
  background: #ece6d9;
  color: inherit;
  text-align: start;
  white-space: pre-wrap;
  unicode-bidi: plaintext;
}
