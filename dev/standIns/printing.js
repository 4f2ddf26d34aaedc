export function createBrowserPrinting() {
  return {
    async printHtml(html) {
      window.open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
    },
  };
}
