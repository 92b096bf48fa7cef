@font-face {
  font-family: 'Head Unit';
  src: url('/fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: 'Head Unit';
  font-weight: 500;
  src: url('/fonts/Roboto-Medium.ttf');
}
/* For the map's attribution in the page around the phone, which has none of the app's fonts. */
@font-face {
  font-family: Roboto-Medium;
  src: url('/fonts/Roboto-Medium.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('/fonts/MaterialDesignIcons.ttf');
}

body:has(.head-unit) #system-bars {
  display: none;
}
aside:has(.head-unit) {
  flex-basis: 832px;
}
section:has(.head-unit) {
  overflow-x: auto;
}

.head-unit {
  --panel: light-dark(#ffffff, #323b47);
  --detail: light-dark(#4a5563, #c4cfde);
  --shadow: 0 2px 10px light-dark(#0003, #0008);
  position: relative;
  overflow: hidden;
  color: light-dark(#171c22, #e3e7ee);
  font:
    17px/22px 'Head Unit',
    sans-serif;
  text-size-adjust: 100%;
  user-select: none;

  section & {
    border-radius: 16px;
  }
  > div {
    position: absolute;
    display: flex;
  }
  button {
    all: unset;
    cursor: pointer;
  }
  button:disabled {
    cursor: default;
  }
  button:enabled:active {
    opacity: 0.7;
  }
  button:focus-visible {
    outline: 3px solid #2a7de1;
  }
  img {
    display: block;
    width: 44px;
  }

  .surface,
  .gestures,
  .list {
    inset: 0;
    isolation: isolate;
  }
  .gestures {
    cursor: grab;
    touch-action: none;
  }
  .title {
    font-size: 20px;
    font-weight: 500;
    line-height: 26px;
  }
  .detail {
    color: var(--detail);
  }
  .text-with-image {
    display: flex;
    align-items: center;
    gap: 16px;
  }

  .header-actions {
    top: 16px;
    right: 16px;
    gap: 10px;
    max-width: 456px;
  }
  .map-buttons {
    right: 16px;
    bottom: 16px;
    flex-direction: column;
    gap: 10px;
  }
  .text-button,
  .icon-button {
    border-radius: 26px;
    box-shadow: var(--shadow);
  }
  .icon-button img {
    width: 52px;
  }
  .text-button {
    overflow: hidden;
    padding: 0 18px;
    background: var(--panel);
    font-weight: 500;
    line-height: 52px;
    text-align: center;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .cards {
    inset: 16px auto 16px 16px;
    flex-direction: column;
    gap: 10px;
    width: 300px;
    pointer-events: none;
  }
  .card {
    padding: 16px;
    border-radius: 20px;
    background: var(--panel);
    box-shadow: var(--shadow);
    pointer-events: auto;
  }
  .maneuver {
    color: #ffffff;
    font-size: 20px;
    font-weight: 500;
    line-height: 28px;
  }
  .maneuver > :last-child {
    color: #d3dff2;
    font-size: 17px;
    font-weight: 400;
  }
  .headline {
    display: flex;
    align-items: center;
    gap: 14px;
    margin-bottom: 8px;
    font-size: 32px;
    line-height: 36px;
  }
  .headline img {
    width: 52px;
  }
  .estimates {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    margin-top: auto;
    padding-block: 13px;
  }
  .estimates .title {
    color: light-dark(#1b6b3a, #86d9a0);
  }
  .alert-actions {
    display: flex;
    gap: 8px;
    margin-top: 14px;
  }
  .alert-actions .text-button {
    flex: auto;
    padding: 0 12px;
    background: light-dark(#d6e3ff, #a8c8ff);
    box-shadow: none;
    color: #06305f;
    line-height: 48px;
  }

  .list {
    flex-direction: column;
    background: light-dark(#fafbfe, #10151c);
  }
  .list header {
    display: flex;
    align-items: center;
    gap: 16px;
    padding: 10px 24px;
    background: light-dark(#edf1f7, #1b222c);
    font-size: 24px;
    font-weight: 500;
  }
  .list svg {
    display: block;
    width: 28px;
    padding: 8px;
    fill: currentColor;
  }
  .rows {
    display: flex;
    flex-direction: column;
    overflow-y: auto;
    padding: 0 24px;
  }
  .rows button {
    padding: 10px 0;
  }
  .rows button + button {
    border-top: 1px solid light-dark(#d3d9e2, #323b47);
  }
}
