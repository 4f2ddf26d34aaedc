/** `fileNames` holds the names of the stored files. */
export function createTestPhotoFiles() {
  const fileNames = new Set();
  const getUri = async (fileName) => `file:///documents/photos/${fileName}`;

  return {
    fileNames,
    getUri,
    downloadDataUri: jest.fn(async () => 'data:image/jpeg;base64,AAAA'),
    getUploadPart: async (fileName) => (fileNames.has(fileName) ? getUri(fileName) : null),

    async savePhoto(_sourceUri, fileName) {
      fileNames.add(fileName);
      return { width: 2048, height: 1536 };
    },

    async deletePhoto(fileName) {
      fileNames.delete(fileName);
    },
  };
}
