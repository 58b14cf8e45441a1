/* The page around the app, and the stand-ins for what the phone's system draws. */
:root {
  color-scheme: light dark;
  --surface: light-dark(#fff, #232f44);
  --text: light-dark(#0f1b2d, #eef2f8);
  --muted: light-dark(#55647a, #aab8cc);
  --border: light-dark(#e0e5ee, #3a4a66);
  --primary: light-dark(#0a5ad4, #70abff);
  --danger: light-dark(#bf2626, #ff8a84);
  --font: Inter_400Regular, system-ui, sans-serif;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* Phones draw neither scroll tracks nor focus rings on text fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* react-native-web's Switch (a track, a thumb and an input), drawn at a phone's size. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > div:nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  > div:nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin: 2px !important;
    background: #fff !important;
  }

  &:has(:disabled) {
    opacity: 0.5;
  }

  &:has(:checked) > div:nth-child(2) {
    margin-left: -29px !important;
  }
}

/* The status bar and the home indicator. Both are invisible without safe-area insets. */
body::before,
body::after {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
}

body::before {
  content: '10:20';
  top: 0;
  left: 8%;
  height: env(safe-area-inset-top);
  overflow: hidden;
  font:
    15px / env(safe-area-inset-top) Inter_600SemiBold,
    system-ui;
  color: var(--text);
}

body::after {
  content: '';
  bottom: 8px;
  left: 33%;
  width: 34%;
  height: min(5px, env(safe-area-inset-bottom));
  border-radius: 3px;
  background: var(--text);
}

body:has(.phone-frame) {
  background: light-dark(#d8dee9, #04070d);
}

.phone-frame {
  width: 390px;
  height: min(844px, 100vh - 48px);
  margin: auto;
  border: 8px solid light-dark(#0f1b2d, #27354c);
  border-radius: 28px;
  padding-top: 12px;
  background: light-dark(#f3f5f9, #0a111e);
}

dialog,
.notification {
  box-sizing: border-box;
  border: 0;
  border-radius: 16px;
  background: var(--surface);
  color: var(--text);
  font: 15px/1.4 var(--font);
  overflow-wrap: anywhere;
  white-space: pre-line;
}

dialog {
  width: 300px;
  padding: 20px 0 0;
  text-align: center;
}

dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

dialog h2 {
  margin: 0 20px 8px;
  font-size: 17px;
}

dialog p {
  margin: 0 20px 20px;
  color: var(--muted);
}

dialog input {
  margin: 8px 0 20px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  font: inherit;
}

dialog button {
  display: block;
  width: 100%;
  min-height: 48px;
  border: 0;
  border-top: 1px solid var(--border);
  outline: none;
  background: none;
  color: var(--primary);
  font: 17px var(--font);
  cursor: pointer;
}

dialog button.destructive {
  color: var(--danger);
}

.notification {
  position: fixed;
  z-index: 10001;
  inset: calc(env(safe-area-inset-top) + 8px) 8px auto;
  padding: 12px 16px;
  box-shadow: 0 6px 24px rgb(0 0 0 / 30%);
  text-align: left;
  cursor: pointer;
}

.notification::first-line {
  font-weight: 600;
}
