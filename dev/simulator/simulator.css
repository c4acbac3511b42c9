:root {
  color-scheme: dark;
  accent-color: #5b8aff;
  background: #151a28;
  color: #e2e8f4;
  font:
    13px/1.4 system-ui,
    sans-serif;
}
main {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 24px;
  align-items: flex-start;
  justify-content: center;
  overflow: auto;
  padding: 20px;
}
iframe {
  flex: none;
  box-sizing: content-box;
  border: 0;
  background: #000;
  box-shadow:
    0 0 0 7px #030409,
    0 0 0 8px #343d59;
}
iframe[name='phone'] {
  border-radius: 28px;
  color-scheme: light dark;
}
iframe[name='watch'] {
  border-radius: 50%;
}
h1,
h2,
p,
ul {
  margin: 0;
  padding: 0;
}
h1 {
  font-size: 20px;
}
h2 {
  color: #8a98b8;
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 1px;
  text-transform: uppercase;
}
h2:not(:first-child) {
  margin-top: 8px;
}
p,
small {
  color: #8a98b8;
}
code {
  font:
    12px ui-monospace,
    monospace;
}
button,
select {
  border: 0;
  border-radius: 8px;
  padding: 6px 10px;
  background: #1a2340;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button:hover {
  filter: brightness(1.2);
}
button:active,
button:disabled {
  opacity: 0.6;
}
button.primary {
  padding: 10px;
  background: #5b8aff;
  color: #080a0f;
  font-weight: 600;
}
select {
  width: 180px;
  padding-block: 4px;
}
header,
section,
.column {
  display: flex;
  flex-direction: column;
  gap: 8px;
}
section {
  border: 1px solid #7c92c429;
  border-radius: 16px;
  padding: 14px;
  background: #0c0f18;
}
.column {
  width: 340px;
  gap: 12px;
}
.watch {
  display: grid;
  justify-items: center;
  gap: 16px;
  padding-top: 40px;
}
.watch[data-open='false'] iframe {
  filter: brightness(0.15);
  pointer-events: none;
}
.watch output {
  height: 20px;
  color: #a9c0ff;
  animation: fade-out 0.5s 2.5s forwards;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.field {
  display: flex;
  gap: 8px;
  align-items: center;
}
.field > span {
  flex: 1;
}
.field input[type='range'] {
  width: 200px;
}
.angle {
  width: 34px;
  text-align: right;
}
.entities {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 6px;
  list-style: none;
}
.entities li {
  display: grid;
  border-radius: 8px;
  padding: 5px 8px;
  background: #11162a;
  font-size: 12px;
  transition: background 0.2s;
}
.entities li[data-active='true'] {
  background: #43391a;
  color: #f5c542;
}
.entities li[data-active='true'] small {
  color: #e2e8f4;
}
@keyframes fade-out {
  to {
    opacity: 0;
  }
}
