body {
  margin: 0;
  background: #faf6ec;
  color: #22302a;
  font:
    17px/1.55 Georgia,
    'Noto Serif',
    'Songti SC',
    serif;
}

a {
  color: inherit;
}

aside {
  padding: 8px 20px;
  background: #22302a;
  color: #faf6ec;
  font:
    13px/1.5 system-ui,
    sans-serif;
  text-align: center;
}

header,
main,
footer {
  max-width: 1080px;
  margin: auto;
  padding: 20px;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 24px;
}

header strong {
  font-size: 24px;
}

header strong span {
  margin-right: 4px;
  padding: 3px 7px;
  border-radius: 4px;
  background: #b5432e;
  color: #fff;
  font-size: 20px;
}

nav {
  display: flex;
  gap: 28px;
}

nav a {
  padding: 10px 0;
  text-decoration: none;
}

nav a:hover {
  text-decoration: underline;
}

.hero {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 340px), 1fr));
  align-items: center;
  gap: 40px;
}

.hero svg {
  border-radius: 280px 280px 8px 8px;
}

.hero a {
  display: inline-block;
  margin-top: 20px;
  padding: 12px 28px;
  border-radius: 4px;
  background: #2f5d46;
  color: #fff;
  text-decoration: none;
}

h1 {
  margin: 0 0 16px;
  font-size: clamp(36px, 5.5vw, 60px);
  font-weight: 400;
  letter-spacing: -0.02em;
  line-height: 1.08;
}

h2 {
  margin: 56px 0 20px;
  padding-top: 16px;
  border-top: 1px solid #d9cfb8;
  font-size: 30px;
  font-weight: 400;
}

h3 {
  margin: 12px 0 0;
  font-size: 20px;
}

h3 span {
  margin-left: 4px;
  font-size: 15px;
  font-weight: 400;
}

p,
h3 span,
footer {
  color: #56615a;
}

p {
  margin: 4px 0;
}

.shelf {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(240px, 1fr));
  gap: 28px;
}

article div {
  display: grid;
  border-radius: 8px;
}

footer {
  padding-block: 48px;
}
