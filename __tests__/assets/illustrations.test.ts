import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XMLValidator } from 'fast-xml-parser';

import descriptions from '@/assets/data/illustration-descriptions.json';

// Chromium draws any SVG, so only these lists keep the files within reach of the native decoders.
const PORTABLE_ELEMENTS = 'svg g path circle ellipse rect'.split(' ');
const PORTABLE_ATTRIBUTES = [
  ...'xmlns viewBox transform d x y width height cx cy r rx ry'.split(' '),
  ...'fill fill-opacity stroke stroke-width stroke-linecap stroke-linejoin stroke-dasharray'.split(
    ' ',
  ),
];

const illustrations = readdirSync('assets/illustrations').map((fileName) => ({
  imageRef: path.basename(fileName, '.svg'),
  markup: readFileSync(path.join('assets/illustrations', fileName), 'utf8'),
}));

function findImageRefs(predicate) {
  return illustrations.filter(predicate).map(({ imageRef }) => imageRef);
}

function collectMatches(pattern) {
  return [...new Set(illustrations.flatMap(({ markup }) => markup.match(pattern) ?? []))];
}

describe('illustration files', () => {
  it('each have a description', () => {
    const imageRefs = illustrations.map(({ imageRef }) => imageRef);

    expect(Object.keys(descriptions).sort()).toEqual(imageRefs.sort());
  });

  it('are each registered under their own name', () => {
    // Jest gives every asset the same module value, so only the source text shows a wrong path.
    const registry = readFileSync('components/illustration/illustrationSources.ts', 'utf8');
    const isMisregistered = ({ imageRef }) =>
      !new RegExp(`\\s'?${imageRef}'?: require\\('.*/${imageRef}\\.svg'\\)`).test(registry);

    expect(findImageRefs(isMisregistered)).toEqual([]);
  });

  it('are well-formed XML', () => {
    expect(findImageRefs(({ markup }) => XMLValidator.validate(markup) !== true)).toEqual([]);
  });

  it('share one size and viewBox', () => {
    expect(collectMatches(/<svg .*?>/g)).toEqual([
      '<svg xmlns="http://www.w3.org/2000/svg" width="326" height="190" viewBox="0 0 326 190">',
    ]);
  });

  it('use only portable elements', () => {
    const elementNames = collectMatches(/(?<=<)\w+/g);

    expect(elementNames.filter((name) => !PORTABLE_ELEMENTS.includes(name))).toEqual([]);
  });

  it('use only portable attributes', () => {
    const attributeNames = collectMatches(/[\w:-]+(?==")/g);

    expect(attributeNames.filter((name) => !PORTABLE_ATTRIBUTES.includes(name))).toEqual([]);
  });

  it('separate the seven parameters of each arc with spaces', () => {
    const pathData = collectMatches(/(?<= d=")[^"]+/g).join('');
    const arcCommands = pathData.match(/a[^a-z]+/gi);

    expect(arcCommands.filter((command) => command.trim().split(' ').length !== 7)).toEqual([]);
  });
});
