import { SaxesParser } from 'saxes';
import { decodeUtf8 } from '../../lib/decodeUtf8.js';

/** @typedef {{ name: string, attributes: object, text: string, children: XmlElement[] }} XmlElement */

export function findChild(element, name) {
  return element?.children.find(child => child.name === name);
}

export function getChildText(element, name) {
  return findChild(element, name)?.text.trim() ?? '';
}

/** Returns the children of the child `name`, such as each `<artist>` in `<artists>`. */
export function getNestedElements(element, name) {
  return findChild(element, name)?.children ?? [];
}

function createParser({ rootNames, elementNames }, onRecord) {
  const parser = new SaxesParser();
  const openElements = [];
  let skippedDepth = 0;
  let recordStartPosition = 0;

  function appendText(text) {
    if (skippedDepth === 0 && openElements.length > 1) {
      openElements.at(-1).text += text;
    }
  }

  parser.on('opentag', ({ name, attributes }) => {
    const isRoot = openElements.length === 0;
    if (isRoot && !rootNames.includes(name)) {
      throw new Error(
        `the root element must be <${rootNames.join('> or <')}>, received <${name}>`,
      );
    }
    if (isRoot || (skippedDepth === 0 && elementNames.has(name))) {
      openElements.push({ name, attributes, text: '', children: [] });
    } else {
      skippedDepth++;
    }
  });
  parser.on('closetag', () => {
    if (skippedDepth > 0) {
      skippedDepth--;
      return;
    }
    const element = openElements.pop();
    if (openElements.length === 1) {
      onRecord({ element, xmlLength: parser.position - recordStartPosition });
      recordStartPosition = parser.position;
    } else {
      openElements.at(-1)?.children.push(element);
    }
  });
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('error', cause => {
    throw new Error(`invalid XML at line ${cause.message}`, { cause });
  });

  return {
    write: text => parser.write(text),
    close() {
      if (openElements.length > 0) {
        throw new Error(
          `the file is truncated: it ends at line ${parser.line}, before </${openElements[0].name}>`,
        );
      }
      parser.close();
    },
  };
}

/**
 * Yields `{ element, xmlLength }` for each child of the root: its XmlElement and its length in
 * the file. Elements that are not in `layout.elementNames` are skipped with their descendants.
 *
 * @param {{ rootNames: string[], elementNames: Set<string> }} layout
 */
export async function* readXmlRecords(byteChunks, layout) {
  const records = [];
  const parser = createParser(layout, record => records.push(record));
  for await (const text of decodeUtf8(byteChunks)) {
    try {
      parser.write(text);
    } finally {
      // The records that precede a syntax error are yielded before it is thrown.
      yield* records.splice(0);
    }
  }
  parser.close();
}
