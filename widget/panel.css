@import './thread.css';

* {
  box-sizing: border-box;
}

p,
h2 {
  margin: 0;
}

#launcher[data-look='close']::before {
  clip-path: path('m3 10 2-2 9 9 9-9 2 2-11 11z');
}

[data-look='openUnread']::after {
  content: '';
  position: absolute;
  top: 0;
  right: 0;
  padding: 7px;
  border: 2px solid #fff;
  border-radius: 50%;
  background: #c62828;
}

dialog[open] {
  position: fixed;
  z-index: 2147483000;
  inset: auto 20px 96px auto;
  display: flex;
  flex-direction: column;
  width: 390px;
  height: min(660px, 100% - 116px);
  padding: 0;
  overflow: hidden;
  border: 0;
  border-radius: 22px;
  background: #fff;
  box-shadow: 0 12px 48px #0004;
  color: #191d25;
  font:
    15px/22px system-ui,
    sans-serif;
  direction: ltr;
  overflow-wrap: anywhere;
  animation: rise 0.2s;
}

dialog:modal {
  inset: var(--top) 0 auto;
  min-width: 100%;
  max-width: 100%;
  height: var(--height);
  max-height: none;
  padding: env(safe-area-inset-top) 0 env(safe-area-inset-bottom);
  border-radius: 0;
}

button {
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 22px;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
  transition: scale 0.2s;
}

dialog button:hover {
  box-shadow: inset 0 0 0 44px #8882;
}

button:active {
  scale: 0.94;
}

.filled {
  background: var(--color);
  color: var(--on-color);
  box-shadow: inset 0 0 0 1px #0001;
}

button:disabled {
  background: #f1f3f6;
  color: #5b6474;
  pointer-events: none;
}

.icon {
  flex: none;
  width: 44px;
  padding: 11px;
}

svg {
  display: block;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.header {
  display: flex;
  flex: none;
  align-items: center;
  min-height: 76px;
  padding: 16px 12px 16px 16px;
  font-size: 13px;
}

.header > svg {
  flex: none;
  width: 44px;
  margin-right: 12px;
  padding: 10px;
  border-radius: 50%;
  background: var(--on-color);
  color: var(--color);
}

.header .icon {
  margin-left: auto;
}

h2 {
  font-size: 18px;
}

.trouble {
  padding: 6px 20px;
  background: #fef3c7;
  font-size: 13px;
}

.problem {
  color: #c62828;
}

.composer {
  display: grid;
  gap: 8px;
  padding: 4px 12px 12px;
  color: #5b6474;
}

.composer div {
  display: flex;
  align-items: end;
}

.composer img {
  width: 64px;
  height: 64px;
  border-radius: 12px;
}

.field {
  padding: 4px;
  border: 1px solid #d5d9e0;
  border-radius: 27px;
}

.field:focus-within {
  border-color: #5b6474;
}

textarea,
.autosize::after {
  width: 100%;
  max-height: 132px;
  margin: 0;
  padding: 11px 12px;
  border: 0;
  background: none;
  color: #191d25;
  font: inherit;
  /* Below this size, iOS zooms the page when the field is focused. */
  font-size: 16px;
  resize: none;
}

.autosize {
  position: relative;
  flex: 1;
}

/* A hidden copy of the text sets the textarea height. */
.autosize::after {
  content: attr(data-text) ' ';
  box-sizing: border-box;
  overflow: hidden;
  white-space: pre-wrap;
  visibility: hidden;
}

.autosize textarea {
  position: absolute;
  height: 100%;
  outline: 0;
}

::placeholder {
  color: #5b6474;
}

@keyframes rise {
  from {
    opacity: 0;
    translate: 0 12px;
  }
}

@media (prefers-reduced-motion) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
