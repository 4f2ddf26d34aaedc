/** An in-memory expo-file-system for the tests of services. `contentsByUri` holds its files. */
export const contentsByUri = new Map();

export const Paths = { document: 'file:///documents', cache: { uri: 'file:///cache' } };

const joinSegments = (segments) => segments.map((segment) => segment.uri ?? segment).join('/');

export class Directory {
  constructor(...segments) {
    this.uri = joinSegments(segments);
  }

  get exists() {
    return this.list().length > 0;
  }

  create() {}

  list() {
    return [...contentsByUri.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }

  delete() {
    this.list().forEach((file) => file.delete());
  }
}

export class File {
  static downloadFileAsync = jest.fn();

  constructor(...segments) {
    this.uri = joinSegments(segments);
  }

  get exists() {
    return contentsByUri.has(this.uri);
  }

  async base64() {
    return btoa(contentsByUri.get(this.uri));
  }

  async move(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) {
      throw new Error(`destination ${destination.uri} exists`);
    }
    contentsByUri.set(destination.uri, contentsByUri.get(this.uri));
    this.delete();
  }

  delete() {
    if (!contentsByUri.delete(this.uri)) {
      throw new Error(`file ${this.uri} does not exist`);
    }
  }
}

/** Makes the next download write `content`, and then fail with `error` if that is given. */
export function prepareDownload(content, error) {
  File.downloadFileAsync.mockImplementationOnce(async (_url, file) => {
    contentsByUri.set(file.uri, content);
    if (error) {
      throw error;
    }
    return file;
  });
}
