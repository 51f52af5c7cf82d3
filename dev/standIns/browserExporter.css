.handover {
  width: min(520px, 100vw - 24px);
  max-width: none;
  padding: 0;
  border: 1px solid #323335;
  border-radius: 12px;
  background: #1b1c1f;
  color: #adb1b8;
  color-scheme: dark;
  font-size: 14px;
  line-height: 20px;
  overflow-wrap: anywhere;

  &::backdrop {
    background: rgb(0 0 0 / 62%);
  }
  form {
    position: sticky;
    top: 0;
    display: flex;
    align-items: center;
    justify-content: space-between;
    border-bottom: 1px solid #323335;
    background: inherit;
  }
  button {
    width: 80px;
    height: 48px;
    border: 0;
    border-radius: 12px;
    background: none;
    color: #0ecb81;
    font: 14px Inter-Medium;
    cursor: pointer;
  }
  h2,
  h3 {
    margin: 0;
    color: #eceef1;
    font: 16px/22px Inter-SemiBold;
  }
  .contents {
    display: grid;
    gap: 10px;
    padding: 16px;
  }
  .aside {
    margin: 0;
    color: #ff9800;
    font-size: 12px;
    line-height: 17px;
  }
  .body {
    margin: 6px 0 0;
    white-space: pre-wrap;
  }
  a {
    display: grid;
    padding: 8px 12px;
    border-radius: 6px;
    background: #242528;
    color: #eceef1;
    font-size: 12px;
    text-decoration: none;
  }
  small {
    color: #0ecb81;
    font: inherit;
  }
  img {
    width: min(100%, 280px);
    margin: 4px auto 10px;
  }
}

/* A canvas cannot draw tabular figures, and would leave gaps where they stood. */
.capturing [role='dialog'] * {
  font-variant: normal !important;
}
