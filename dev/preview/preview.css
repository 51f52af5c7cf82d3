@font-face {
  font-family: Inter-Regular;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body {
  background: #0b0c0e;
  color: #adb1b8;
  font:
    12px Inter-Regular,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
  flex-direction: column;
}

.device {
  position: relative;
  display: flex;
  flex: 1;
  min-height: 0;
  overflow: clip;
}
/* A covered screen keeps its layout, as on a phone. With none, a list measures its rows as 0 high and draws them all. */
.device [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
.device * {
  scrollbar-width: none;
}

.controls {
  display: flex;
  flex: none;
  justify-content: center;
  gap: 6px;
  height: 28px;
}
.controls label {
  display: flex;
}
.controls select {
  border: 0;
  background: #0b0c0e;
  color: inherit;
  font: inherit;
  field-sizing: content;
  cursor: pointer;
}
.switch-prices select {
  color: #ff9800;
}
.intro,
.controls label span,
.controls .switch-mail,
.controls .switch-device {
  display: none;
}

.date-input {
  margin: 8px 16px 0;
  padding: 12px;
  border: 0;
  border-radius: 6px;
  font: 16px Inter-Medium;
}

@media (min-width: 1100px) {
  #root {
    flex-direction: row;
    align-items: center;
    justify-content: center;
    gap: 48px;
  }
  .controls {
    flex-direction: column;
    gap: 14px;
    width: 210px;
    height: auto;
    font-size: 13px;
  }
  .intro {
    display: block;
    line-height: 1.5;
  }
  .intro h1 {
    margin: 0;
    color: #eceef1;
    font: 22px Inter-SemiBold;
  }
  .controls label,
  .controls .switch-mail,
  .controls .switch-device {
    display: flex;
    flex-direction: column;
    gap: 6px;
  }
  .controls label span {
    display: block;
    color: #8f939a;
    font: 11px Inter-SemiBold;
    letter-spacing: 0.5px;
    text-transform: uppercase;
  }
  .controls select {
    padding: 10px 8px;
    border-radius: 6px;
    background: #1b1c1f;
  }
  .device {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 40px);
    border-radius: 22px;
    box-shadow:
      0 0 0 6px #000,
      0 0 0 7px #323335;
  }
  .device.small {
    width: 320px;
    height: min(568px, 100% - 40px);
  }
  .device.tablet {
    width: 820px;
    height: min(1180px, 100% - 40px);
  }
}
