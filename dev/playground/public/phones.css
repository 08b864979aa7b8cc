.phones {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 280px), 1fr));
  gap: 28px 20px;
  margin: 20px 0;
}

.wechat {
  --mine: #95ec69;
  --on-mine: #111;
  --brand: #067a3c;
  --corner: 6px;
}

.qq {
  --mine: #0074cc;
  --on-mine: #fff;
  --brand: #0074cc;
  --corner: 12px;
}

.app {
  --mine: #6d3fc0;
  --on-mine: #fff;
  --brand: #6d3fc0;
  --corner: 18px;
}

.phone {
  display: flex;
  flex-direction: column;
  height: clamp(460px, 100vh - 230px, 640px);
  overflow: hidden;
  border: 7px solid var(--line);
  border-radius: 36px;
  background: #eeeff2;
  color: #151923;
  color-scheme: light;
  font-size: 15px;
}

.phone header {
  padding: 12px;
  border-bottom: 1px solid #d9dde7;
  background: #fff;
  text-align: center;
}

.phone h2 {
  color: var(--brand);
}

.phone small,
.aside {
  color: #555e70;
  font-size: 13px;
}

.aside {
  padding: 8px 12px;
  text-align: center;
}

.chat {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow: auto;
}

.chat > div {
  display: grid;
  gap: 8px;
  margin-bottom: auto;
  padding: 12px;
}

.customer,
.business {
  max-width: 82%;
  border-radius: var(--corner);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

p.customer,
p.business {
  padding: 8px 12px;
}

.customer {
  justify-self: end;
  background: var(--mine);
  color: var(--on-mine);
}

.business {
  justify-self: start;
  background: #fff;
}

.starter {
  justify-self: center;
  padding: 8px 14px;
  border: 1px solid #d9dde7;
  border-radius: 22px;
  background: #fff;
}

.stars button {
  width: 44px;
  color: var(--brand);
  font-size: 24px;
}

.phone [role='alert'] {
  padding: 6px 12px;
  background: #fde8e8;
  color: #9b1c1c;
  font-size: 13px;
  overflow-wrap: anywhere;
}

.phone form {
  display: flex;
  gap: 4px;
  padding: 8px 8px 10px 4px;
  background: #fff;
}

.phone form input {
  flex: 1;
  min-width: 0;
  padding: 0 12px;
  border-radius: 22px;
  background: #eeeff2;
}

.phone form button {
  min-width: 44px;
  font-size: 24px;
}

.phone form [type='submit'] {
  padding: 0 14px;
  border-radius: 22px;
  background: var(--brand);
  color: #fff;
  font-size: 14px;
  font-weight: 600;
}

.behaviour {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  margin-top: 12px;
  color: var(--quiet);
  font-size: 14px;
  text-align: center;
}

.behaviour select {
  padding: 0 8px;
  border-radius: 12px;
  background: var(--raised);
  color: var(--ink);
}

.phone.locked {
  display: block;
  padding: 12px;
  overflow: auto;
  background: linear-gradient(#24386b, #101319);
  color: var(--ink);
  color-scheme: dark;
  text-align: center;
}

.locked > time {
  display: block;
  margin: 16px;
  font-size: 56px;
  font-weight: 300;
}

.locked small,
.locked .aside {
  color: #c3c9d6;
}

.push {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  margin-bottom: 8px;
  padding: 10px;
  border-radius: 16px;
  background: #ffffff1f;
  text-align: left;
}

.push img {
  border-radius: 9px;
}

.push span {
  display: grid;
  flex: 1;
}
