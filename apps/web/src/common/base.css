:root {
  --font: 'Nunito Variable', system-ui, sans-serif;
}

*,
::before,
::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--ground);
  color: var(--text);
  font: 500 1rem/1.4 var(--font);
  overflow-wrap: break-word;
}

:focus-visible {
  outline-color: var(--action);
}
