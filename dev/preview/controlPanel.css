body {
  margin: 0;
  background: #3b3d42;
  color: #fff;
  color-scheme: dark;
  font: 14px system-ui;
}

#root {
  display: flex;
  align-items: flex-start;
  gap: 24px;
  padding: 24px;
}

aside {
  display: grid;
  flex: 0 0 220px;
  gap: 14px;
}

h1 {
  margin: 0;
  font-size: 18px;
}

select,
button,
input[type='file'] {
  box-sizing: border-box;
  width: 220px;
  margin-top: 4px;
  padding: 6px;
}

iframe {
  flex: none;
  border: 0;
  border-radius: 24px;
  background: #000;
}
