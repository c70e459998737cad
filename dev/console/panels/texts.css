/* Reversed, so that the newest text is at the foot and stays in view. */
.thread {
  display: flex;
  flex-direction: column-reverse;
  gap: 6px;
  height: clamp(140px, 100vh - 570px, 360px);
}

.thread li {
  align-self: flex-start;
  max-width: 88%;
  padding: 8px 12px;
  border: 0;
  border-radius: 14px;
  background: var(--ground);
  white-space: pre-wrap;
}

.thread .person {
  align-self: flex-end;
  background: var(--tint);
}

.thread .carrier {
  align-self: center;
  font-style: italic;
}
