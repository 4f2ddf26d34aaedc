export function createTestPrinting() {
  return { printHtml: jest.fn(), sharePdf: jest.fn() };
}
