:root {
  --status-bar-height: 44px;
  --home-bar-height: 20px;
  --side-inset: 0px;
}

@media (orientation: landscape) and (max-height: 500px) {
  :root {
    --status-bar-height: 0px;
    --side-inset: 44px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  font-synthesis: none;
  text-size-adjust: var(--font-scale, 100%);
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

input,
textarea,
canvas {
  outline: none;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* An inactive tab stays laid out behind the active one, where a map would cost CPU time for nothing. */
[aria-hidden='true'] [data-map-container] {
  display: none;
}

/* Icons ignore the font scale on a phone. */
[style*='MaterialDesignIcons'] {
  text-size-adjust: 100%;
}

/* A page cannot set env(safe-area-inset-*), so this sets the padding of the element that measures them. */
[style*='safe-area-inset-top'] {
  padding: var(--status-bar-height) var(--side-inset) var(--home-bar-height) !important;
}

/* The masks are black over a light backdrop and white over a dark one. */
#system-bars::before,
#system-bars::after {
  content: '';
  position: fixed;
  z-index: 100000;
  pointer-events: none;
  backdrop-filter: grayscale(1) contrast(100) invert(1);
}

#system-bars::before {
  inset: 0 24px auto;
  height: var(--status-bar-height);
  mask:
    url('/statusClock.svg') left center no-repeat,
    url('/statusIcons.svg') right center no-repeat;
}

#system-bars::after {
  inset: auto calc(50% - 60px) 7px;
  height: 4px;
  border-radius: 2px;
}
