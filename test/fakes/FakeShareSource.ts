/** A test calls `sendShare`. An image whose URI contains `corrupt` cannot be decoded. */
export class FakeShareSource {
  share = null;
  listeners = new Set();

  encodeImage = jest.fn(async ({ uri }) => {
    if (uri.includes('corrupt')) throw new Error(`${uri} cannot be decoded`);
    return { uri, width: 4, height: 3 };
  });

  readShare() {
    return this.share;
  }

  clearShare() {
    this.share = null;
  }

  subscribe(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  sendShare({ text = '', uris = [], unsupportedCount = 0 }) {
    this.share = { text, images: uris.map((uri) => ({ uri })), unsupportedCount };
    this.listeners.forEach((listener) => listener());
  }
}
