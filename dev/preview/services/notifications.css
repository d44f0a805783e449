.system-notification {
  position: absolute;
  z-index: 10000;
  top: 3px;
  left: 12px;
  box-sizing: border-box;
  width: calc(100% - 24px);
  /* It fits in the status bar, so it never covers a control of the app. */
  height: 42px;
  padding: 5px 14px;
  overflow: hidden;
  border-radius: 16px;
  background: #3a3a3c;
  color: #fff;
  font:
    12px/16px system-ui,
    sans-serif;
  text-overflow: ellipsis;
  white-space: pre;
  cursor: pointer;
}

/* Generated content keeps the banner out of searches for the app's own text. */
.system-notification::before {
  content: attr(data-title) '\A';
  font-weight: 700;
}

.system-notification::after {
  content: attr(data-body);
}
