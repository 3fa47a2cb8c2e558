body {
  max-width: 480px;
  margin: 0 auto;
  padding: 0 16px 24px;
  font:
    16px/1.4 system-ui,
    sans-serif;
  color: #0d1b1e;
  background: #f9fafb;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  color: #2f70c7;
}
header a {
  padding: 12px 0 12px 16px;
  color: inherit;
}
main {
  display: grid;
  gap: 12px;
}
h1,
p,
dl,
dd {
  margin: 0;
}
h1 {
  margin-bottom: -8px;
  font-size: 22px;
}
p,
dt {
  color: #646b78;
}
svg,
section,
dl {
  border: 1px solid #e5e7eb;
  border-radius: 16px;
  background: #fff;
}
section,
dl {
  padding: 16px;
}
strong {
  font-size: 22px;
  letter-spacing: 1px;
}
dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 8px 16px;
}
dt::before {
  content: '● ';
  color: var(--mark);
}
[role='alert'] {
  margin-bottom: 12px;
  padding: 12px;
  border-radius: 12px;
  color: #92400e;
  background: #fef5e0;
}
.button {
  padding: 14px;
  border-radius: 28px;
  color: #fff;
  background: #2f70c7;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.pickup {
  --mark: #10b981;
}
.stop {
  --mark: #f59e0b;
}
.drop {
  --mark: #ef4444;
}
.cab {
  --mark: #0d1b1e;
  fill: #fff;
}
svg {
  background: #f3f7fd;
}
circle {
  fill: var(--mark);
  stroke: #fff;
  stroke-width: 2;
}
polyline {
  fill: none;
  stroke: #2f70c7;
  stroke-width: 4;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.straight {
  stroke-dasharray: 1 9;
}
