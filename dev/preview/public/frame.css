@font-face {
  font-family: Roboto;
  src: url('/fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: Roboto;
  font-weight: 500;
  src: url('/fonts/Roboto-Medium.ttf');
}
@font-face {
  font-family: 'Roboto Slab';
  font-weight: 600;
  src: url('/fonts/RobotoSlab-SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --primary: light-dark(#1b4d89, #a8c8ff);
  --primary-container: light-dark(#d6e3ff, #234777);
  --surface: light-dark(#fafbfe, #1b222c);
  --muted: light-dark(#4a5563, #aab4c2);
  --outline: light-dark(#d3d9e2, #323b47);
}

body {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 40px;
  margin: 24px;
  background: light-dark(#dde2e8, #0a0e13);
  color: light-dark(#171c22, #e3e7ee);
  font:
    14px/20px Roboto,
    sans-serif;
}

iframe {
  position: sticky;
  top: 24px;
  flex: none;
  width: 390px;
  height: clamp(568px, 100dvh - 64px, 844px);
  border: 8px solid light-dark(#171c22, #323b47);
  border-radius: 44px;
  background: var(--surface);
  box-shadow: 0 12px 40px #0004;
}

aside {
  flex: 0 1 360px;
  min-width: 0;
}

h1,
h2 {
  margin: 0;
  color: var(--primary);
  font:
    600 16px/28px 'Roboto Slab',
    serif;
}
h1 {
  font-size: 22px;
}
p {
  margin: 4px 0;
  color: var(--muted);
}

b {
  font-weight: 500;
}
output {
  flex: 1;
  min-width: 0;
  color: var(--muted);
  text-align: right;
  overflow-wrap: anywhere;
}

section {
  margin-top: 12px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--surface);
}

.field {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 16px;
  min-height: 36px;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 8px 0 4px;
}

button,
select {
  height: 32px;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button {
  padding: 0 16px;
  border: 0;
  border-radius: 16px;
  background: var(--primary-container);
  font-weight: 500;
}
button:active {
  opacity: 0.7;
}
button:disabled {
  opacity: 0.4;
  cursor: default;
}
select {
  width: 160px;
  padding: 0 8px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--surface);
}
input[type='checkbox'] {
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--primary);
  cursor: pointer;
}

@media (max-width: 760px), (max-height: 500px) {
  body {
    display: block;
    margin: 0;
  }
  iframe {
    position: static;
    display: block;
    width: 100%;
    height: 100dvh;
    border: 0;
    border-radius: 0;
    box-shadow: none;
  }
  aside {
    margin: 16px;
  }
}
