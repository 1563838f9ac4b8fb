.sheet-layer {
  position: absolute;
  inset: 0;
  animation-timing-function: cubic-bezier(0.33, 1, 0.68, 1);
  animation-fill-mode: forwards;
}

@keyframes sheet-in {
  from {
    opacity: 0;
    translate: 0 var(--rise, 0);
  }
}

@keyframes sheet-out {
  to {
    opacity: 0;
    translate: 0 var(--rise, 0);
  }
}
