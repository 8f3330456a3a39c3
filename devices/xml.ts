import {Parser} from 'saxen';

/** Devices choose their own prefixes, so elements go by local name alone. */
export interface XmlElement {
  name: string;
  /** The element's own text, with character references resolved. */
  text: string;
  children: XmlElement[];
}

const maxLength = 262144;
const maxElements = 4096;
const maxDepth = 32;

/**
 * The root element; undefined for a document that is malformed, cut short or
 * past the limits. Entities from a DTD stay as text, and whatever follows the
 * root is ignored.
 */
export const readXml = (xml: string): XmlElement | undefined => {
  if (xml.length > maxLength) {
    return undefined;
  }
  const parser = new Parser();
  const open: XmlElement[] = [];
  let elements = 0;
  let root: XmlElement | undefined;
  const addText = (text: string) => {
    if (open.length > 0) {
      open[open.length - 1].text += text;
    }
  };
  parser
    .on('openTag', tag => {
      const name = tag.slice(tag.indexOf(':') + 1);
      const element = {name, text: '', children: []};
      open[open.length - 1]?.children.push(element);
      if (open.push(element) > maxDepth || ++elements > maxElements) {
        parser.stop();
      }
    })
    .on('closeTag', () => {
      const element = open.pop();
      if (open.length === 0) {
        root = element;
        parser.stop();
      }
    })
    .on('text', (text, decode) => addText(decode(text)))
    .on('cdata', addText)
    .on('error', () => parser.stop())
    .parse(xml);
  return root;
};

/** Every element of that name in document order, `element` itself included. */
export const findAll = (
  element: XmlElement | undefined,
  name: string,
): XmlElement[] => {
  const found: XmlElement[] = [];
  const visit = (candidate: XmlElement) => {
    if (candidate.name === name) {
      found.push(candidate);
    }
    candidate.children.forEach(visit);
  };
  if (element) {
    visit(element);
  }
  return found;
};

/** Follows the names down, each at any depth below the one before. */
export const findOne = (element: XmlElement | undefined, ...names: string[]) =>
  names.reduce<XmlElement | undefined>(
    (parent, name) => findAll(parent, name)[0],
    element,
  );

/** The trimmed text at `findOne`; undefined where it is missing or empty. */
export const textOf = (element: XmlElement | undefined, ...names: string[]) =>
  findOne(element, ...names)?.text.trim() || undefined;

export const escapeXml = (text: string) =>
  text.replace(/[<>&"']/g, character => `&#${character.charCodeAt(0)};`);
