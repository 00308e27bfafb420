/* The colours are those of app/src/theme/palettes.ts. */
:root {
  color-scheme: light dark;
  --primary: #526674;
  --canvas: #f9fafb;
  --surface: #ffffff;
  --outline: #d3d9de;
  --ink: #1a1d1f;
  --danger: #b91c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #a9bdcb;
    --canvas: #11161a;
    --surface: #1b2228;
    --outline: #44515c;
    --ink: #eef1f3;
    --danger: #fca5a5;
  }
}

body {
  margin: 0;
  padding: 12px;
  background: var(--canvas);
  color: var(--ink);
  font:
    14px/20px system-ui,
    sans-serif;
}

p {
  margin: 48px 20px;
  text-align: center;
}

img {
  display: block;
  width: 100%;
}

main > * {
  max-width: 760px;
  margin: 0 auto 12px;
  outline: 1px solid var(--outline);
  background: var(--surface);
}

.wide {
  max-width: 1075px;
}

form:not([hidden]) {
  display: grid;
  gap: 8px;
  max-width: 360px;
  margin: 32px auto;
  padding: 0 8px;
}

h1 {
  font-size: 16px;
}

label,
button {
  font-weight: 600;
}

input,
button {
  box-sizing: border-box;
  height: 52px;
  padding: 0 16px;
  font-size: 16px;
}

input {
  border: 1px solid var(--outline);
  border-radius: 12px;
  outline-color: var(--primary);
  background: var(--surface);
}

button {
  margin-top: 8px;
  border: 0;
  border-radius: 16px;
  background: var(--primary);
  color: var(--canvas);
}

#wrong {
  color: var(--danger);
}
