export function createPickedImage(name = 'camera') {
  return { uri: `file:///cache/${name}.jpg`, takenAt: '2027-01-12T18:00:00.000Z' };
}

/** By default the permission is granted and each picker returns one image. */
export function createTestCamera() {
  return {
    requestPermission: jest.fn(async () => true),
    takePhoto: jest.fn(async () => [createPickedImage()]),
    choosePhotos: jest.fn(async () => [createPickedImage('library')]),
    getPendingImages: jest.fn(async () => []),
    openSettings: jest.fn(),
  };
}
