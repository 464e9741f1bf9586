.launcher,
.panel {
  position: fixed;
  right: 20px;
  bottom: 20px;
  z-index: 2147483000;
  box-shadow: var(--shadow);
  color-scheme: light dark;
  direction: ltr;
  font:
    16px/22px -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    system-ui,
    sans-serif;
}

.launcher,
.mark {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--fill);
  color: var(--onFill);
}

.launcher {
  width: 60px;
  height: 60px;
  outline-offset: 2px;
}

.launcher svg {
  width: 28px;
  height: 28px;
}

.unread {
  position: absolute;
  top: -4px;
  right: -4px;
  min-width: 22px;
  padding: 0 6px;
  border-radius: 11px;
  background: var(--alarm);
  font-size: 12px;
  font-weight: 700;
  text-align: center;
}

.panel {
  display: flex;
  flex-direction: column;
  width: 380px;
  height: min(620px, 100dvh - 40px);
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 12px;
  outline: 0;
  background: var(--card);
  color: var(--text);
}

.header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 8px 12px 16px;
  border-bottom: 1px solid var(--border);
}

h2,
h3 {
  color: var(--strong);
  font-size: 16px;
  font-weight: 600;
}

.banner {
  padding: 8px 16px;
  background: var(--warningTint);
  color: var(--warning);
  font-size: 14px;
  line-height: 20px;
}

.scroller {
  display: flex;
  flex: 1;
  flex-direction: column;
  overflow: hidden auto;
  overscroll-behavior: contain;
  background: var(--page);
}

/* The browser then keeps the newest message in view by itself. */
.from-end {
  flex-direction: column-reverse;
}

.welcome {
  display: grid;
  gap: 12px;
  margin: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
}

.welcome h3 {
  font-size: 24px;
  line-height: 32px;
}

.welcome label {
  display: grid;
  gap: 4px;
  font-size: 14px;
  font-weight: 500;
}

.welcome [aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.slip:not(:empty) {
  margin-top: 4px;
  color: var(--danger);
  font-size: 14px;
  line-height: 20px;
}

.composer {
  border-top: 1px solid var(--border);
}

.extras {
  max-height: 25dvh;
  overflow-y: auto;
}

.extra {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 4px 8px 0 19px;
  font-size: 14px;
}

.extra > svg {
  color: var(--primary);
}

.controls {
  display: flex;
  align-items: end;
  gap: 6px;
  padding: 8px;
}

textarea {
  max-height: 132px;
  resize: none;
}

.send {
  background: var(--mutedFill);
}

.send:enabled {
  background: var(--fill);
  color: var(--onFill);
  outline-offset: 2px;
}

@media (max-width: 480px), (max-height: 480px) {
  .panel {
    inset: 0;
    width: auto;
    height: auto;
    padding: env(safe-area-inset-top) 0 env(safe-area-inset-bottom);
    border: 0;
    border-radius: 0;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .panel {
    animation: rise 0.15s ease-out;
  }
}

@keyframes rise {
  from {
    opacity: 0;
    translate: 0 12px;
  }
}

@media print {
  .launcher {
    display: none;
  }
}
