import fc from 'fast-check';

import { createJats, listSentenceTexts } from '@/__tests__/support/researchPapers';
import { parseJats } from '@/scripts/research/parseJats';

function readSentences(parts) {
  return listSentenceTexts(parseJats(createJats(parts)).sections);
}

it('keeps the text of inline markup in place', () => {
  const body = '<p>Give <italic>pure</italic>\n O<sub>2</sub> early [<xref>1</xref>].</p>';
  expect(readSentences({ body })).toEqual(['Give pure O2 early [1].']);
});

it('decodes character references', () => {
  expect(readSentences({ body: '<p>It was &lt;35 &#x000b0;C.</p>' })).toEqual(['It was <35 °C.']);
});

it('keeps an exponent raised', () => {
  expect(readSentences({ body: '<p>It took 10<sup>3</sup> dives.</p>' })).toEqual([
    'It took 10³ dives.',
  ]);
});

it('ends a sentence after a superscript citation', () => {
  const body = '<p>Oxygen helps the injured diver.<sup>1,2</sup> It is safe.</p>';
  expect(readSentences({ body })).toEqual(['Oxygen helps the injured diver.¹,²', 'It is safe.']);
});

it.each([
  ['a table', { body: '<p>Kept.<table-wrap><caption><p>Omitted.</p></caption></table-wrap></p>' }],
  ['a figure', { body: '<p>Kept.</p><fig><caption><p>Omitted.</p></caption></fig>' }],
  ['the reference list', { body: '<p>Kept.</p>', back: '<ref-list><p>Omitted.</p></ref-list>' }],
  [
    'a declaration of interests',
    { body: '<p>Kept.</p><sec><title>Competing interests</title><p>Omitted.</p></sec>' },
  ],
])('leaves out %s', (_description, parts) => {
  expect(readSentences(parts)).toEqual(['Kept.']);
});

it('records nested headings from the outermost', () => {
  const body = '<sec><title>Results</title><sec><title>Onset</title><p>Text.</p></sec></sec>';
  expect(parseJats(createJats({ body })).sections[0].headings).toEqual(['Results', 'Onset']);
});

it('puts the abstract first, under its own heading', () => {
  const metadata = '<abstract><p>Summary.</p></abstract>';
  expect(parseJats(createJats({ metadata })).sections[0].headings).toEqual(['Abstract']);
});

it('keeps a list inside a paragraph with its introduction', () => {
  const body = '<p>Signs are:<list><list-item><p>Pain</p></list-item></list></p>';
  expect(parseJats(createJats({ body })).sections[0].passages).toEqual([
    [{ text: 'Signs are:' }, { text: 'Pain', startsListItem: true }],
  ]);
});

it('rejects an HTML page', () => {
  expect(() => parseJats('<html><body>Sign in</body></html>')).toThrow('no <article>');
});

it('rejects an article that is cut off at any offset', () => {
  const xml = createJats();
  fc.assert(
    fc.property(fc.nat(xml.length - 2), (length) => {
      expect(() => parseJats(xml.slice(0, length))).toThrow();
    }),
    { seed: 7 },
  );
});
