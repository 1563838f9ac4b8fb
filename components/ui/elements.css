/*
 * React Native's layout defaults, which `:where` lets any class override.
 * `relative` is left for an absolute child's parent to ask for, as each one is a layer to paint.
 */
:where(.view, .text) {
  box-sizing: border-box;
  border: 0 solid;
}

:where(.view) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
  padding: 0;
  background: none;
}

:where(.text) {
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.pressable:not(:disabled)) {
  cursor: pointer;
  touch-action: manipulation;
}
