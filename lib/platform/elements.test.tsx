import { boxOf } from './elements';

function text(tagName, ...runs) {
  const childNodes = runs.map((run) => (typeof run === 'string' ? { textContent: run } : run));
  const textContent = childNodes.map((run) => run.textContent).join('');
  const element = { tagName, childNodes, textContent };
  for (const run of childNodes) run.parentElement = element;
  return element;
}

test("a word's line is judged from its place in the paragraph, through any styling", () => {
  const [first, middle] = [text('RN:Text', 'Hoy'), text('RN:Text', 'llueve')];
  const bold = text('RN:Text', 'x'.repeat(17), middle);
  const paragraph = text('RN:Paragraph', first, 'x'.repeat(30), bold, 'x'.repeat(44));
  paragraph.getBoundingClientRect = () => ({ top: 100, bottom: 220, left: 10, right: 350 });
  expect(boxOf(first)).toEqual({ top: 100, bottom: 124, left: 10, right: 350 });
  expect(boxOf(middle)).toMatchObject({ top: 148, bottom: 172 });
});
