/** Prints, as JSON, each page's pieces of text as pdf.js reads them from the PDF on stdin. */
const {buffer} = require('node:stream/consumers');

const main = async () => {
  const {getDocument} = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const data = new Uint8Array(await buffer(process.stdin));
  const pdf = await getDocument({data, verbosity: 0}).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const {items} = await (await pdf.getPage(number)).getTextContent();
    pages.push(
      items
        .filter(({str}) => str.trim())
        .map(({str, transform}) => ({
          text: str,
          x: transform[4],
          y: transform[5],
        })),
    );
  }
  // On a line of its own, since pdf.js may have warned on stdout.
  console.log(`\n${JSON.stringify(pages)}`);
};

main();
