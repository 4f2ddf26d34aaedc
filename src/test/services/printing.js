export function createTestPrinting() {
  return { printHtml: jest.fn() };
}
