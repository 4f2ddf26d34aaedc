/** Opens each document in a new tab, from where the browser prints it or saves it as a PDF. */
export function createBrowserPrinting() {
  async function openDocument(html) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
  }

  return { printHtml: openDocument, sharePdf: openDocument };
}
