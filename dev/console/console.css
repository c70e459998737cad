:root {
  color-scheme: light dark;
  --ground: light-dark(#f4f0f8, #141218);
  --surface: light-dark(#fff, #211f26);
  --line: light-dark(#ded8e4, #3b3741);
  --muted: light-dark(#49454f, #cac4d0);
  --accent: light-dark(#6750a4, #d0bcff);
  --tint: light-dark(#efe8fc, #383050);
  --error: light-dark(#b3261e, #f2b8b5);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  padding: 16px 20px;
  background: var(--ground);
  font: 14px/1.45 system-ui, sans-serif;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 12px;
}

main {
  margin-top: 12px;
}

h1 {
  font-size: 20px;
}

h2 {
  font-size: 16px;
}

h3 {
  font-size: 14px;
}

a {
  color: var(--accent);
}

header p,
small,
.muted {
  color: var(--muted);
}

main,
.phones {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 16px;
}

@media (min-width: 1110px) {
  .phones {
    position: sticky;
    top: 12px;
  }
}

.phone figcaption {
  display: flex;
  gap: 12px;
  padding: 0 12px 6px;
}

.phone button {
  margin-inline-start: auto;
  padding: 0;
  border: 0;
  background: none;
  font-weight: 400;
  text-decoration: underline;
}

.phone iframe {
  display: block;
  width: clamp(328px, 50vw - 330px, 383px);
  height: clamp(568px, 100vh - 104px, 852px);
  border: 4px solid #313033;
  border-radius: 24px;
}

.panels {
  display: grid;
  flex: 1 1 360px;
  max-width: 760px;
  gap: 10px;
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 12px 16px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--surface);
  overflow-wrap: anywhere;
}

.figure {
  font-size: 16px;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}

form,
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

ul,
ol {
  max-height: 360px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}

table {
  width: 100%;
  border-collapse: collapse;
}

li,
th,
td {
  padding: 8px 8px 8px 0;
  border-top: 1px solid var(--line);
  text-align: start;
}

button,
input,
select {
  max-width: 100%;
  padding: 7px 12px;
  border: 1px solid var(--line);
  border-radius: 10px;
  background: var(--surface);
  font: inherit;
}

button {
  border-color: transparent;
  background: var(--tint);
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}

:is(li, td) button,
button:has(small) {
  padding: 4px 8px;
}

button small {
  display: block;
  font-weight: 400;
}

button:hover {
  border-color: var(--accent);
}

button:disabled {
  opacity: 0.5;
  cursor: progress;
}

[role='tablist'] {
  display: flex;
  flex-wrap: wrap;
  padding-inline: 8px;
}

[role='tab'] {
  padding-inline: 8px;
  border-width: 0 0 3px;
  border-radius: 0;
  background: none;
  color: var(--muted);
}

[role='tab'][aria-selected='true'] {
  border-color: var(--accent);
  color: var(--accent);
}

/* Its tab names it. */
[role='tabpanel'] h2 {
  display: none;
}

[role='alert'] {
  color: var(--error);
}
