:root {
  --page: #101319;
  --panel: #191d25;
  --raised: #222733;
  --line: #2c3240;
  --ink: #e6e8ee;
  --quiet: #9aa2b2;
  --accent: #7fa6ff;
  --on-accent: #081226;
  --bad: #f98080;
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--ink);
  font:
    16px/1.45 system-ui,
    sans-serif;
}

a {
  color: var(--accent);
}

button,
input,
select {
  min-height: 44px;
  border: 0;
  color: inherit;
  font: inherit;
}

button {
  background: none;
  cursor: pointer;
}

button:disabled {
  cursor: default;
}

button:active,
a:active {
  opacity: 0.7;
}

.top,
main {
  max-width: 1360px;
  margin: auto;
  padding: 12px 20px;
}

.top {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.top img {
  border-radius: 9px;
}

.top strong {
  margin-right: auto;
  font-size: 18px;
}

nav {
  display: flex;
  flex-wrap: wrap;
}

nav a,
.action {
  padding: 11px 16px;
  border-radius: 22px;
  color: var(--quiet);
  font-size: 15px;
  font-weight: 600;
  text-decoration: none;
}

nav a:hover,
nav [aria-current='page'],
.action {
  background: var(--raised);
  color: var(--ink);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 24px;
}

.action.primary {
  background: var(--accent);
  color: var(--on-accent);
}

h1 {
  font-size: 24px;
  font-weight: 800;
  letter-spacing: -0.02em;
}

h2,
h3 {
  font-size: 17px;
}

.quiet {
  color: var(--quiet);
}

.home {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 380px;
  align-items: start;
  gap: 40px 56px;
  max-width: 1080px;
  padding-block: 48px;
}

.pitch {
  grid-column: 1 / -1;
  max-width: 720px;
}

.pitch h1 {
  margin-bottom: 12px;
  font-size: clamp(30px, 5vw, 46px);
  line-height: 1.1;
}

.pitch p {
  font-size: 18px;
}

.steps {
  padding: 0;
  counter-reset: step;
  list-style: none;
}

.steps li {
  position: relative;
  margin-top: 20px;
  padding-left: 48px;
}

.steps li::before {
  content: counter(step);
  counter-increment: step;
  position: absolute;
  left: 0;
  width: 32px;
  border-radius: 50%;
  background: var(--raised);
  color: var(--accent);
  font-weight: 700;
  line-height: 32px;
  text-align: center;
}

.logins {
  padding: 20px 20px 8px;
  border: 1px solid var(--line);
  border-radius: 20px;
  background: var(--panel);
}

.logins h3 {
  margin-top: 8px;
  padding-top: 12px;
  border-top: 1px solid var(--line);
  color: var(--quiet);
  font-size: 12px;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.copy {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  width: 100%;
  padding: 0;
  text-align: left;
}

.copy code {
  font-size: 15px;
  overflow-wrap: anywhere;
  user-select: all;
}

.copy span {
  color: var(--accent);
  font-size: 13px;
  font-weight: 600;
}

@media (max-width: 820px) {
  .home {
    grid-template-columns: minmax(0, 1fr);
    padding-top: 20px;
  }

  .logins {
    grid-row: 2;
  }
}
