@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url("inter-latin.woff2") format("woff2");
}
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url("inter-latin-ext.woff2") format("woff2");
  unicode-range: U+0100-02BA, U+1E00-1EFF;
}

:root {
  --background: #f4f6f8;
  --header: #f4f7fb;
  --surface: #ffffff;
  --border: #dde4ed;
  --divider: #edf1f6;
  --input-border: #7f8795;
  --text: #182334;
  --muted: #59667a;
  --accent: #2457b3;
  --on-accent: #ffffff;
  --accent-tint: #e8effb;
  --success: #17703f;
  --success-tint: #e4f5ea;
  --warning: #8a4b00;
  --warning-tint: #fff1dc;
  --danger: #c22636;
  --danger-tint: #fdebed;
  --card-padding: clamp(16px, 5vw, 24px);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d131d;
    --header: #111926;
    --surface: #172131;
    --border: #283548;
    --divider: #212d3f;
    --text: #eef2f8;
    --muted: #9fadc2;
    --accent: #8db4ff;
    --on-accent: #0d131d;
    --accent-tint: #1d2f4f;
    --success: #74d69c;
    --success-tint: #143323;
    --warning: #ffc46b;
    --warning-tint: #3a2a0e;
    --danger: #ff8f9a;
    --danger-tint: #401a20;
  }
}
