const { randomUUID } = require('node:crypto');
const { crc32, deflateSync } = require('node:zlib');

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const PNG_RGB_FORMAT = Buffer.from([8, 2, 0, 0, 0]);
const COLORS = [
  [205, 190, 170],
  [170, 195, 210],
  [185, 205, 165],
];

function encodeUint32(value) {
  const buffer = Buffer.alloc(4);
  buffer.writeUInt32BE(value);
  return buffer;
}

function encodeChunk(type, data) {
  const content = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), content, encodeUint32(crc32(content))]);
}

/** Returns a PNG of a vertical gradient, whose colour depends on `index`. */
function createImage(index = 0, { width = 640, height = 480 } = {}) {
  const scanlines = Array.from({ length: height }, (_, y) => {
    const pixel = Buffer.from(COLORS[index % COLORS.length].map((channel) => channel * (1 - y / height / 2)));
    return Buffer.concat([Buffer.alloc(1), Buffer.alloc(width * pixel.length, pixel)]);
  });
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', Buffer.concat([encodeUint32(width), encodeUint32(height), PNG_RGB_FORMAT])),
    encodeChunk('IDAT', deflateSync(Buffer.concat(scanlines))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}

/** Clicks `button`, which opens the camera or the library, and gives the file chooser `count` images. */
async function pickPhotos(button, count = 1, size = undefined) {
  const [fileChooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles(
    Array.from({ length: count }, (_, index) => ({
      name: `photo-${index}.png`,
      mimeType: 'image/png',
      buffer: createImage(index, size),
    })),
  );
}

/** Clicks `addButton`, which asks for a source, and chooses `count` images from the library. */
async function addPhotos(addButton, count = 1, size = undefined) {
  await addButton.click();
  await pickPhotos(addButton.page().getByRole('button', { name: 'Choose from library' }), count, size);
}

/** Uploads a photo as `user` through the API, and resolves with it. */
function uploadPhoto(user, ownerType, ownerId, { id = randomUUID(), phase, image = createImage() } = {}) {
  const form = new FormData();
  form.append('id', id);
  form.append('owner_type', ownerType);
  form.append('owner_id', ownerId);
  form.append('taken_at', new Date().toISOString());
  if (phase) {
    form.append('phase', phase);
  }
  form.append('file', new Blob([image], { type: 'image/png' }), 'photo.png');
  return user.send('POST', '/photos', form);
}

/** Takes the task through its remaining statuses, with a photo, as `user` through the API. */
async function finishTask(user, taskId) {
  const statuses = ['assigned', 'accepted', 'started', 'finished'];
  const task = await user.send('GET', `/tasks/${taskId}`);
  await uploadPhoto(user, 'task', taskId);
  for (const status of statuses.slice(statuses.indexOf(task.status) + 1)) {
    await user.send('PATCH', `/tasks/${taskId}`, { status });
  }
}

module.exports = { addPhotos, createImage, finishTask, pickPhotos, uploadPhoto };
