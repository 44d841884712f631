body {
  background: light-dark(#dde2db, #262b28);
  color: light-dark(#161b18, #f1f4f1);
  color-scheme: light dark;
  font:
    14px/1.4 Inter-Regular,
    system-ui,
    sans-serif;
}

.preview {
  display: flex;
  flex: 1;
  gap: 24px;
  justify-content: center;
  min-width: 0;
}
.phone {
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: clip;
  position: relative;
}
.panel {
  display: none;
}
.notice {
  margin: auto;
  padding: 24px;
}

/* Text, text fields and drag handles behave as they do on a phone. */
:where(.phone [dir]) {
  min-width: 0;
}
.phone textarea {
  field-sizing: content;
}
.phone textarea,
.phone input:not(.picker) {
  outline: none;
}
.phone [data-testid="drag-handle"] {
  cursor: grab;
  touch-action: none;
}

@media (min-width: 900px) {
  .preview {
    align-items: center;
    padding: 16px;
  }
  .phone {
    border-radius: 24px;
    box-shadow: 0 12px 40px #0003;
    flex: 0 0 390px;
    height: min(844px, 100%);
  }
  .panel {
    display: block;
    height: min(844px, 100%);
    overflow-y: auto;
    width: 340px;
  }
}

.panel h2 {
  font-size: 16px;
  margin: 0 0 8px;
}
.panel fieldset {
  align-items: center;
  border: 1px solid light-dark(#b8c2b7, #47504a);
  border-radius: 10px;
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 0 0 10px;
  min-width: 0;
}
.panel label,
.panel output,
.panel details {
  flex-basis: 100%;
  min-width: 0;
}
.panel label {
  align-items: center;
  display: flex;
  gap: 8px;
}
.panel button,
.panel select,
.panel input,
.system button {
  font: inherit;
  padding: 4px 8px;
}
.panel pre,
.system pre {
  font: inherit;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

/* Simulated system UI, drawn over the app. */
.system {
  position: absolute;
  z-index: 1;
}
.system.cover {
  background: #0009;
  display: grid;
  inset: 0;
  place-content: center;
}
.system.cover.opaque {
  background: #1d2b36;
}
.system.shade {
  display: grid;
  gap: 6px;
  inset: 8px 8px auto;
  max-height: 45%;
  overflow-y: auto;
}
.system-card {
  background: light-dark(#f2f2f2, #383838);
  border-radius: 16px;
  box-shadow: 0 4px 16px #0004;
  padding: 12px 16px;
}
.cover .system-card {
  max-height: 70vh;
  overflow-y: auto;
  width: 250px;
}
.system-card h2 {
  font-size: 16px;
  margin: 0 0 8px;
}
.system-card button {
  margin: 4px 6px 0 0;
  min-height: 36px;
}
.system-card .notification-body {
  all: unset;
  cursor: pointer;
  display: grid;
  width: 100%;
  overflow-wrap: anywhere;
}
