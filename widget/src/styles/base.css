:host {
  all: initial !important;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: -2px;
}

svg {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
}

button:enabled {
  cursor: pointer;
}

button:enabled:active {
  opacity: 0.7;
}

input,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 10px 12px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--input);
  color: var(--strong);
  font: inherit;
  /* Safari on a phone zooms in on anything smaller. */
  font-size: 16px;
  font-weight: 400;
}

::placeholder {
  color: var(--muted);
}

.round {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  color: var(--muted);
  font-size: 20px;
}

.round:hover {
  background: var(--mutedFill);
}

.link {
  min-height: 44px;
  padding: 0 12px;
  color: var(--primary);
  font-size: 14px;
  font-weight: 600;
  text-align: center;
}

.grow {
  flex: 1;
  min-width: 0;
}

.line {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.muted {
  color: var(--muted);
  font-size: 14px;
  line-height: 20px;
}

.unseen {
  position: absolute;
  clip-path: inset(50%);
}
