/* Books are set in the app's own style. The web has Tailwind's reset and a web view has none, so nothing is left to either. */
.book {
  position: absolute;
  inset: 0;
  scroll-padding: 3em 0;
  overflow: hidden scroll;
  overflow-anchor: none;
  padding: 0 max(20px, 50% - 360px) 32px;
  background: var(--card);
  color: var(--ink);
  font-family:
    -apple-system, 'Segoe UI', Roboto, NotoSans, 'PingFang SC', 'Microsoft YaHei',
    'Noto Sans CJK SC', sans-serif;
  line-height: 1.7;
  overflow-wrap: break-word;
  touch-action: manipulation;
  user-select: none;
  -webkit-user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: 100%;
}
.book:focus-visible,
.book :focus-visible {
  outline: 2px solid var(--link);
  outline-offset: -2px;
}
.book > section {
  contain: layout;
}

.book :is(p, ul, ol, dl, pre, table, figure, blockquote) {
  margin: 0 0 0.8em;
}
.book :is(h1, h2, h3, h4, h5, h6) {
  margin: 1em 0 0.6em;
  font-size: 1.05em;
  font-weight: 700;
  line-height: 1.4;
}
.book h1 {
  font-size: 1.45em;
}
.book h2 {
  font-size: 1.22em;
}
.book :is(ul, ol, dd) {
  margin-left: 0;
  padding-left: 1.3em;
}
.book ul {
  list-style: disc;
}
.book ol {
  list-style: decimal;
}
.book blockquote {
  padding-left: 0.8em;
  border-left: 3px solid var(--rule);
}
.book :is(pre, code) {
  font-family: ui-monospace, Menlo, monospace;
  font-size: 0.85em;
}
.book pre {
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--well);
  white-space: pre-wrap;
}
.book table {
  display: block;
  overflow-x: auto;
  border-collapse: collapse;
  font-size: 0.88em;
}
.book :is(th, td) {
  padding: 4px 8px;
  border: 1px solid var(--rule);
  text-align: left;
  vertical-align: top;
}
.book hr {
  margin: 1em 0;
  border: 0;
  border-top: 1px solid var(--rule);
}
.book img {
  display: inline-block;
  max-width: 100%;
  height: auto;
  /* Drawings and formulas are mostly black on nothing. */
  background: white;
  vertical-align: middle;
}
.book [role='link'] {
  color: var(--link);
  text-decoration: underline;
  cursor: pointer;
}
.book .folio {
  margin: 8px 0 12px;
  border-bottom: 1px solid var(--rule);
  color: var(--muted);
  font-size: 12px;
  text-align: right;
}

/* The padding lets a finger between two lines land on one of them. */
.book [data-at] {
  padding: 0.3em 0;
  background-clip: content-box;
  color: inherit;
}
.book .selected {
  background-color: var(--tint);
}
.book :is(.selected, .translated)[data-at]:not(mark) {
  color: var(--link);
}
.book .noted {
  text-decoration: underline dotted;
  text-underline-offset: 0.3em;
}

.book .translation {
  color: var(--ink);
  font-style: normal;
  font-weight: 400;
  white-space: normal;
}
.book .in-place {
  background: var(--tint);
}
.book .below {
  display: block;
  margin: 6px 0 10px;
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--well);
  font-size: 0.9em;
}
.book button {
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.book button:active {
  opacity: 0.6;
}
.book .gloss {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 12px;
}
.book .gloss button {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  line-height: 1.4;
  text-align: left;
}
.book .gloss b {
  font-weight: 600;
}
.book .gloss span,
.book .remark {
  color: var(--muted);
  font-size: 0.85em;
}
.book .below .remark {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.book .in-place .remark {
  margin-left: 0.4em;
}
.book .remark button {
  flex-shrink: 0;
  color: var(--link);
  font-weight: 600;
}
