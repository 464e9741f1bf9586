.messages {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 12px;
}

.day {
  padding: 4px;
  color: var(--muted);
  font-size: 12px;
  font-weight: 500;
  text-align: center;
}

.message {
  display: flex;
  flex-direction: column;
  align-items: start;
}

.mine {
  align-items: end;
}

.beside {
  display: flex;
  align-items: center;
  width: 100%;
}

.mine .beside {
  flex-direction: row-reverse;
}

.bubble {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 4px;
  max-width: calc(100% - 48px);
  padding: 8px 12px 6px;
  border: 1px solid var(--border);
  border-radius: 12px 12px 12px 4px;
  background: var(--card);
  color: var(--strong);
  overflow-wrap: anywhere;
}

.mine .bubble {
  border-color: transparent;
  border-radius: 12px 12px 4px;
  background: var(--fill);
  color: var(--onFill);
}

.failed .bubble {
  background: var(--dangerTint);
  color: var(--danger);
}

.bubble :focus-visible {
  outline-color: currentColor;
}

.bubble p {
  white-space: pre-wrap;
}

.bubble a {
  color: inherit;
}

small,
.size {
  display: block;
  font-size: 12px;
  line-height: 16px;
}

small {
  color: var(--muted);
  text-align: end;
}

.mine small {
  color: inherit;
}

blockquote {
  display: -webkit-box;
  padding-left: 8px;
  overflow: hidden;
  border-left: 2px solid;
  font-size: 14px;
  line-height: 20px;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.file {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  font-size: 14px;
}

.file .line {
  font-weight: 600;
}

.media {
  display: block;
  min-width: 44px;
  max-width: 100%;
  min-height: 44px;
  max-height: 220px;
  border-radius: 8px;
  object-fit: cover;
}

.more svg {
  stroke-width: 3;
}

@media (hover: hover) {
  .message:not(:hover, :focus-within) .more {
    opacity: 0;
  }
}

.menu {
  display: flex;
  margin: 4px -7px 0;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
  box-shadow: var(--shadow);
}

.reactions {
  display: flex;
  flex-wrap: wrap;
  gap: 0 4px;
  margin: -4px 0 -8px;
}

.reactions button {
  min-height: 44px;
  font-size: 14px;
}

.reactions span {
  display: block;
  padding: 2px 8px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--card);
}

.reactions [aria-pressed='true'] span {
  border-color: var(--primary);
  background: var(--primaryTint);
  color: var(--primary);
}
