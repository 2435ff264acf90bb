import { readdirSync } from 'node:fs';
import path from 'node:path';

import { render, screen } from '@testing-library/react-native';

import { Illustration } from '@/components/illustration/Illustration';
import { ILLUSTRATION_SOURCES } from '@/components/illustration/illustrationSources';

describe('Illustration', () => {
  it('has the description of its picture as the accessible name', () => {
    render(<Illustration imageRef="aed-pads" />);

    expect(screen.getByRole('img', { name: /right collarbone/ })).toBeOnTheScreen();
  });

  it('fills the available width by default', () => {
    render(<Illustration imageRef="aed-pads" />);

    expect(screen.getByRole('img')).toHaveStyle({ width: '100%', aspectRatio: 326 / 190 });
  });

  it('keeps the aspect ratio at the thumbnail size', () => {
    render(<Illustration imageRef="stingray" size="thumbnail" />);

    expect(screen.root).toHaveStyle({ width: 96, aspectRatio: 326 / 190 });
  });

  it('hides a thumbnail from screen readers', () => {
    render(<Illustration imageRef="stingray" size="thumbnail" />);

    expect(screen.queryByRole('img')).toBeNull();
  });
});

describe('ILLUSTRATION_SOURCES', () => {
  it('has one key for each SVG file', () => {
    const expectedKeys = readdirSync('assets/illustrations').map((fileName) =>
      path.basename(fileName, '.svg'),
    );

    expect(Object.keys(ILLUSTRATION_SOURCES).sort()).toEqual(expectedKeys.sort());
  });
});
