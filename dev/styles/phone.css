.phone[data-dark-bars='true'] {
  background: #0b0f17;
  color: #fff;
}
.phone * {
  scrollbar-width: none;
}
.status-bar {
  display: flex;
  justify-content: space-between;
  padding: 0 20px;
  font: 12px/24px Heebo_500Medium;
}
.display {
  position: relative;
  flex: 1;
  overflow: hidden;
}
.activity,
.launcher,
.settings,
.sample-app,
.lock-screen {
  position: absolute;
  inset: 0;
}
.navigation-bar {
  display: flex;
  height: 32px;
  padding: 0 40px;
  button {
    display: grid;
    flex: 1;
    place-items: center;
    opacity: 0.7;
  }
  button::before {
    content: '';
    width: 13px;
    height: 13px;
    background: currentColor;
  }
  .back::before {
    clip-path: polygon(0 0, 100% 50%, 0 100%);
  }
  .home::before {
    border-radius: 50%;
  }
  .controls::before {
    border-radius: 2px;
  }
}
.clock {
  font-size: 56px;
  text-align: center;
}
.launcher {
  display: flex;
  flex-direction: column;
  gap: 20px;
  padding: 24px 12px 12px;
  overflow: auto;
  background: linear-gradient(#0b0f17, #1d3b63 55%, #7a5468);
  button {
    display: grid;
    justify-items: center;
    gap: 4px;
    font-size: 13px;
  }
  img {
    width: 54px;
  }
  span {
    max-width: 76px;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}
.app-grid {
  display: grid;
  flex: 1;
  grid-template-columns: repeat(4, 1fr);
  align-content: start;
  row-gap: 20px;
}
.dock {
  display: flex;
  justify-content: space-evenly;
  padding: 12px 0 8px;
  border-radius: 24px;
  background: #0005;
}
.lock-screen {
  display: grid;
  width: 100%;
  place-content: center;
  background: #0b0f17;
}
.overlay {
  position: absolute;
  inset: 48px 16px auto;
  padding: 14px;
  border-radius: 16px;
  background: #0b0f17ee;
  color: #fff;
  text-align: center;
  pointer-events: none;
  &.shema {
    font: 21px/36px NotoSerifHebrew_700Bold;
  }
  small {
    display: block;
    color: #b6becb;
    font: 12px Heebo_400Regular;
  }
}
.settings {
  padding: 16px;
  overflow: auto;
  h1 {
    margin: 24px 0;
    font: 28px Heebo_400Regular;
  }
  h2,
  b {
    color: var(--link);
    font: 14px Heebo_600SemiBold;
  }
  button,
  label {
    display: flex;
    box-sizing: border-box;
    align-items: center;
    gap: 12px;
    width: 100%;
    min-height: 56px;
    margin-bottom: 4px;
    padding: 8px 16px;
    border-radius: 16px;
    background: var(--card);
    text-align: start;
    cursor: pointer;
  }
  span {
    flex: 1;
  }
  img,
  input {
    width: 28px;
    height: 28px;
  }
}
.sample-app {
  overflow: auto;
  h1 {
    display: flex;
    align-items: center;
    gap: 4px;
    margin: 0;
    padding: 8px;
    color: #fff;
    font: 20px Heebo_600SemiBold;
  }
  img {
    width: 40px;
  }
  ul {
    display: grid;
    gap: 12px;
    margin: 0;
    padding: 12px;
    list-style: none;
  }
  li {
    overflow: hidden;
    border-radius: 14px;
    background: var(--card);
  }
  span {
    display: block;
    padding: 12px;
    color: var(--text);
  }
  :is(.feed, .video, .grid) li::before {
    content: '';
    display: block;
    aspect-ratio: 16 / 9;
    background:
      radial-gradient(circle at 72% 32%, #fff9 9%, transparent 10%),
      radial-gradient(ellipse at 25% 125%, #0005 45%, transparent 46%),
      linear-gradient(160deg, currentColor, #f6b26b);
  }
  li:nth-child(3n + 2)::before {
    filter: hue-rotate(70deg);
    transform: scaleX(-1);
  }
  .video li::before {
    aspect-ratio: 4 / 5;
  }
  .grid {
    grid-template-columns: 1fr 1fr;
  }
  .chat li {
    justify-self: start;
  }
  .chat li:nth-child(even) {
    justify-self: end;
    background: color-mix(in srgb, currentColor 25%, var(--card));
  }
  .dialer {
    grid-template-columns: repeat(3, 1fr);
    padding: 100px 32px 0;
    direction: ltr;
    font-size: 26px;
    text-align: center;
  }
}
/* Android draws no focus ring around a text input. */
.activity input {
  outline: none;
}
