import { getRegisterRow, listSupportedSourceIds } from '@/__tests__/support/evidenceRegister';
import { BREATH_CUES, CPR_GUIDANCE } from '@/src/cpr/guidance';

function listFigures(text) {
  return text.match(/\d+/g) ?? [];
}

describe.each(Object.entries({ ...CPR_GUIDANCE, ...BREATH_CUES }))('%s', (_name, statement) => {
  it('cites exactly the sources that its rows support', () => {
    expect(statement.sourceIds).toEqual(listSupportedSourceIds(statement.factKeys));
  });

  it('has no figure that its rows lack', () => {
    const rowFigures = statement.factKeys.flatMap((key) => listFigures(getRegisterRow(key).fact));
    expect(rowFigures).toEqual(expect.arrayContaining(listFigures(statement.text)));
  });
});
