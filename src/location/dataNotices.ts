// The credits and licence notices that the bundled numbers, boundaries and gazetteer require.
export const LOCATION_DATA_NOTICES: { title: string; text: string; url: string }[] = [
  {
    title: 'Emergency numbers',
    text: 'Compiled from the listed sources. Contains public sector information from the UK Foreign, Commonwealth & Development Office, licensed under the Open Government Licence v3.0, and numbers from Wikipedia (CC BY-SA) and libphonenumber (Apache-2.0). No hotline operator endorses Topside.',
    url: 'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
  },
  {
    title: 'Place names',
    text: 'From GeoNames (geonames.org), licensed under CC BY 4.0. The list has been filtered and its coordinates rounded.',
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
  {
    title: 'Region boundaries',
    text: [
      'From country-coder. Boundaries are approximate. They choose phone numbers and say nothing about sovereignty.',
      'ISC License. Copyright (c) 2027, country-coder contributors.',
      'Permission to use, copy, modify, and/or distribute this software for any purpose with or without fee is hereby granted, provided that the above copyright notice and this permission notice appear in all copies.',
      'THE SOFTWARE IS PROVIDED "AS IS" AND THE AUTHOR DISCLAIMS ALL WARRANTIES WITH REGARD TO THIS SOFTWARE INCLUDING ALL IMPLIED WARRANTIES OF MERCHANTABILITY AND FITNESS. IN NO EVENT SHALL THE AUTHOR BE LIABLE FOR ANY SPECIAL, DIRECT, INDIRECT, OR CONSEQUENTIAL DAMAGES OR ANY DAMAGES WHATSOEVER RESULTING FROM LOSS OF USE, DATA OR PROFITS, WHETHER IN AN ACTION OF CONTRACT, NEGLIGENCE OR OTHER TORTIOUS ACTION, ARISING OUT OF OR IN CONNECTION WITH THE USE OR PERFORMANCE OF THIS SOFTWARE.',
    ].join('\n\n'),
    url: 'https://github.com/rapideditor/country-coder',
  },
];
