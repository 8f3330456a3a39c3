import fc from 'fast-check';
import {escapeXml, findAll, readXml, textOf} from './xml';

test('finds elements whatever their prefix, attributes or quotes', () => {
  const root = readXml(
    `<?xml version='1.0'?>\r\n<!-- hi --><s:A x='>'><t:B><C > one </C></t:B><C><![CDATA[<two>]]></C></s:A>\0\0<junk`,
  );
  expect(findAll(root, 'C')).toHaveLength(2);
  expect(textOf(root, 'B', 'C')).toBe('one');
  expect(root?.children[1].text).toBe('<two>');
  expect(textOf(root, 'Missing', 'C')).toBeUndefined();
});

test('resolves character references and no entity of a DTD', () => {
  const root = readXml(
    '<!DOCTYPE a [<!ENTITY e "boom">]><a>&e; &lt;&#65;&#x42; R&D</a>',
  );
  expect(root?.text).toBe('&e; <AB R&D');
});

test.each([
  ['cut short', '<a><b>1</b>'],
  ['mismatched', '<a><b></a></b>'],
  ['too deep', '<a>'.repeat(33) + '</a>'.repeat(33)],
  ['too wide', `<a>${'<b/>'.repeat(5000)}</a>`],
  ['too long', `<a>${'x'.repeat(300000)}</a>`],
  ['empty', ''],
])('refuses a document that is %s', (_, xml) => {
  expect(readXml(xml)).toBeUndefined();
});

test('escaped text reads back as it was', () => {
  fc.assert(
    fc.property(
      fc.string(),
      text => readXml(`<a>${escapeXml(text)}</a>`)?.text === text,
    ),
    {seed: 1},
  );
});

test('no run of markup throws', () => {
  const piece = fc.constantFrom(
    ...'< > </ /> <a> </a> <? ?> <!-- --> <![CDATA[ ]]> <! " \' & &# ; a'.split(
      ' ',
    ),
  );
  fc.assert(
    fc.property(
      fc.array(piece, {maxLength: 30}),
      pieces => void readXml(pieces.join('')),
    ),
    {seed: 1, numRuns: 2000},
  );
});
