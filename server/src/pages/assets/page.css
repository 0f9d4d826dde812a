@font-face {
  font-family: 'Hanken Grotesk';
  font-display: swap;
  src: url('HankenGrotesk-Regular.ttf');
}

@font-face {
  font-family: 'Hanken Grotesk';
  font-display: swap;
  font-weight: 600;
  src: url('HankenGrotesk-SemiBold.ttf');
}

@font-face {
  font-family: Fraunces;
  font-display: swap;
  src: url('Fraunces-Regular.ttf');
}

:root {
  color-scheme: light dark;
  --background: #ece3d5;
  --surface: #f7f0e5;
  --text-primary: #2a221c;
  --text-secondary: #65584c;
  --accent: #95461b;
  --on-accent: #f7f0e5;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1a1612;
    --surface: #26201a;
    --text-primary: #f0e8dc;
    --text-secondary: #ada293;
    --accent: #e59e74;
    --on-accent: #1a1612;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 28px;
  min-height: 100dvh;
  padding: 32px 22px 12px;
  background: var(--background);
  color: var(--text-primary);
  font:
    16px/1.45 'Hanken Grotesk',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 26px;
  font-weight: 600;
  letter-spacing: -0.6px;
}

main {
  width: 100%;
  max-width: 520px;
  margin-block: auto;
}

h1,
h2,
strong {
  font-weight: 600;
}

a {
  color: var(--accent);
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  font-size: 14px;
}

footer a {
  padding: 12px 10px;
  color: var(--text-secondary);
}

.button {
  display: block;
  margin-top: 20px;
  padding: 13px 22px;
  border-radius: 999px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.button:active {
  opacity: 0.85;
}

.tagline {
  margin-top: 14px;
  color: var(--text-secondary);
  font-size: 14px;
  text-align: center;
}

.document {
  display: grid;
  gap: 12px;
}

.document h1 {
  font-size: 34px;
  font-weight: 400;
  letter-spacing: -1px;
  line-height: 1.1;
}

.document h2 {
  margin-top: 16px;
  font-size: 22px;
}

.document :is(ul, ol) {
  display: grid;
  gap: 8px;
  padding-left: 22px;
}
