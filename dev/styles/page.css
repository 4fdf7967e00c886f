:root {
  color-scheme: light dark;
  --page: light-dark(#dfe4ec, #06080c);
  --ground: light-dark(#f3f4f6, #111418);
  --card: light-dark(#fff, #1f2937);
  --text: light-dark(#111827, #fff);
  --muted: light-dark(#4b5563, #b6becb);
  --link: light-dark(#0051b3, #7dbbff);
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font-family: Heebo_400Regular, sans-serif;
  font-synthesis: none;
}
:where(button) {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.page {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
}
.phone {
  display: flex;
  flex-direction: column;
  width: 390px;
  height: min(844px, 100dvh - 40px);
  overflow: hidden;
  border: 10px solid #20242c;
  border-radius: 36px;
  background: var(--ground);
  box-shadow: 0 20px 50px #0004;
}
.panel {
  width: 280px;
  padding: 20px;
  border-radius: 16px;
  background: var(--card);
  h1,
  h2 {
    margin: 0;
    font: 20px Heebo_600SemiBold;
  }
  h2 {
    margin: 16px 0 8px;
    font-size: 14px;
    font-variant-numeric: tabular-nums;
  }
  p {
    margin: 4px 0 0;
    color: var(--muted);
    font-size: 14px;
  }
}
.panel-buttons {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  button {
    min-height: 40px;
    border-radius: 8px;
    background: var(--ground);
    color: var(--link);
    font-size: 14px;
  }
  button:active {
    opacity: 0.6;
  }
}
.controls {
  visibility: hidden;
}
@media (max-width: 780px) {
  .phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
  .controls {
    visibility: visible;
  }
  .panel {
    position: fixed;
    bottom: 48px;
    box-shadow: 0 8px 40px #0008;
  }
  [data-panel-open='false'] .panel {
    display: none;
  }
}
