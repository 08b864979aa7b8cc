/* An important rule from inside a shadow root beats every rule of the page. */
:host,
:host::before,
:host::after {
  all: initial !important;
  display: contents !important;
}

#launcher {
  position: fixed;
  z-index: 2147483000;
  right: 20px;
  bottom: calc(20px + env(safe-area-inset-bottom));
  width: 60px;
  height: 60px;
  border: 0;
  border-radius: 50%;
  background: var(--color);
  box-shadow: 0 4px 20px #0004;
  cursor: pointer;
  outline-offset: 3px;
  forced-color-adjust: none;
}

#launcher:hover {
  scale: 1.06;
}

#launcher:active,
.loading {
  opacity: 0.7;
}

#launcher::before {
  content: '';
  position: absolute;
  inset: 16px;
  background: var(--on-color);
  clip-path: path(
    'M8 2h12a7 7 0 0 1 7 7v7a7 7 0 0 1-7 7h-9l-7 5v-6a7 7 0 0 1-3-6V9a7 7 0 0 1 7-7zM8 12a6 6 0 0 0 12 0h-2a4 4 0 0 1-8 0z'
  );
}

[data-problem]::after {
  content: attr(data-problem);
  position: absolute;
  top: 12px;
  right: 72px;
  padding: 8px 12px;
  border-radius: 12px;
  background: #191d25;
  color: #fff;
  font: 14px/20px system-ui;
  white-space: pre;
}

@media print {
  * {
    display: none !important;
  }
}
