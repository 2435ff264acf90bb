import { SAMPLE_PLAN } from '@/dev/samples/samplePlan';
import { MAX_TEXT_LENGTHS } from '@/src/plans/planForm';
import { renderSheetDocument } from '@/src/plans/sheet/renderSheet';

function renderSheetText(overrides) {
  const html = renderSheetDocument({ ...SAMPLE_PLAN, ...overrides });
  return html.slice(html.indexOf('<body>')).replace(/(\s|<[^>]*>)+/g, ' ');
}

it.each(Object.keys(MAX_TEXT_LENGTHS))('escapes markup in %s', (fieldName) => {
  const html = renderSheetDocument({ ...SAMPLE_PLAN, [fieldName]: '<script>' });

  expect(html).toContain('&lt;script&gt;');
  expect(html).not.toContain('<script>');
});

it('keeps channel 16 for Mayday beside a working channel', () => {
  expect(renderSheetText({ radioChannel: '72' })).toMatch(
    /Mayday on VHF channel 16 .* Working channel 72/,
  );
});

it('marks the chamber "Call first"', () => {
  expect(renderSheetText({})).toContain('Nearest chamber Call first Harbour Road');
});

it('prints the revision date', () => {
  const updatedAt = new Date(2027, 0, 9, 12).toISOString();

  expect(renderSheetText({ updatedAt })).toContain('Revised 9 Jan 2027');
});

it('names the operator of a bundled hotline', () => {
  expect(renderSheetText({})).toContain('DAN Europe');
});

it('names no operator for a hotline that the app does not know', () => {
  expect(renderSheetText({ hotlineNumber: '+447700900123' })).not.toContain('DAN');
});
