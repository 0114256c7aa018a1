/**
 * Stand-ins for the camera, the picker, the image library and the file system, each behaving as its source does.
 * Their state is global, so that it outlives a restart of the app by `jest.resetModules()`.
 */
const fresh = () => ({
  /** By address: `{ bytes, lastModified }`. */
  files: new Map(),
  /** By address: the upright size of a picture that the phone can decode, and the size of its JPEG at full quality. */
  pictures: new Map(),
  allowsCamera: true,
  /** What the user does next in the picker: gives these addresses, 'cancel', or 'killed' (the app is ended behind it). */
  next: null,
  pending: null,
  /** The last `saveAsync`: its size and options. */
  saved: null,
  /** The props of the `CameraView` on screen. */
  camera: null,
  ticks: 0,
});

const mockMedia = (globalThis.media ??= {
  ...fresh(),
  reset: () => Object.assign(mockMedia, fresh()),
  addPicture({ width = 3000, height = 4000, fullBytes = 0 } = {}) {
    const uri = `file:///cache/ImagePicker/${++mockMedia.ticks}.jpeg`;
    mockMedia.pictures.set(uri, { width, height, fullBytes });
    mockMedia.files.set(uri, { bytes: mockMedia.JPEG });
    return uri;
  },
  /** Holds a code before the camera. Call it inside `act`. */
  show: (data) => mockMedia.camera.onBarcodeScanned({ type: 'qr', data }),
  filesIn: (folder) => [...mockMedia.files.keys()].filter((uri) => uri.startsWith(`file:///${folder}/`)),
  JPEG: Buffer.from(
    '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABsSFBcUERsXFhceHBsgKEIrKCUlKFE6PTBCYFVlZF9VXVtqeJmBanGQc1tdhbWGkJ6jq62rZ4C8ybqmx5moq6T/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAf/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AH//Z',
    'base64',
  ),
});
module.exports = { media: mockMedia };

const mockPermission = async () => ({
  granted: mockMedia.allowsCamera,
  status: mockMedia.allowsCamera ? 'granted' : 'denied',
});

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: mockPermission },
  CameraView(props) {
    require('react').useEffect(() => {
      mockMedia.camera = props;
      return () => void (mockMedia.camera = null);
    });
    return null;
  },
}));

jest.mock('expo-image-picker', () => {
  async function launch() {
    const { next } = mockMedia;
    mockMedia.next = null;
    if (next === 'cancel') return { canceled: true, assets: null };
    const uris = Array.isArray(next) ? next : [mockMedia.addPicture()];
    const result = { canceled: false, assets: uris.map((uri) => ({ uri, ...mockMedia.pictures.get(uri) })) };
    if (next !== 'killed') return result;
    if (require('react-native').Platform.OS === 'android') mockMedia.pending = result;
    return new Promise(() => {});
  }
  return {
    requestCameraPermissionsAsync: mockPermission,
    launchImageLibraryAsync: jest.fn(launch),
    launchCameraAsync: jest.fn(() => (mockMedia.allowsCamera ? launch() : Promise.reject(new Error('No permission')))),
    async getPendingResultAsync() {
      const { pending } = mockMedia;
      mockMedia.pending = null;
      return pending;
    },
  };
});

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: (uri) => ({
      wanted: {},
      release() {},
      resize(wanted) {
        return Object.assign(this, { wanted });
      },
      async renderAsync() {
        const picture = mockMedia.pictures.get(uri);
        if (!picture) throw new Error(`Could not load the image: ${uri}`);
        const scale = this.wanted.width / picture.width || this.wanted.height / picture.height || 1;
        const size = { width: Math.round(picture.width * scale), height: Math.round(picture.height * scale) };
        async function saveAsync(options) {
          mockMedia.saved = { ...size, ...options };
          const grain = Buffer.alloc(Math.round(picture.fullBytes * (options.compress ?? 1)));
          const bytes = Buffer.concat([mockMedia.JPEG.subarray(0, -2), grain, mockMedia.JPEG.subarray(-2)]);
          const saved = `file:///cache/ImageManipulator/${++mockMedia.ticks}`;
          mockMedia.files.set(saved, { bytes });
          return { ...size, uri: saved, base64: options.base64 ? bytes.toString('base64') : undefined };
        }
        return { ...size, saveAsync, release() {} };
      },
    }),
  },
}));

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
    }
  }
  class File extends Entry {
    get exists() {
      return mockMedia.files.has(this.uri);
    }
    get stored() {
      if (!this.exists) throw new Error(`No such file: ${this.uri}`);
      return mockMedia.files.get(this.uri);
    }
    get lastModified() {
      return this.exists ? this.stored.lastModified : null;
    }
    create({ overwrite } = {}) {
      if (this.exists && !overwrite) throw new Error(`Already exists: ${this.uri}`);
      this.write(new Uint8Array());
    }
    write(bytes) {
      mockMedia.files.set(this.uri, { bytes, lastModified: Date.now() + ++mockMedia.ticks });
    }
    async arrayBuffer() {
      return Uint8Array.from(this.stored.bytes).buffer;
    }
    delete() {
      if (this.stored) mockMedia.files.delete(this.uri);
    }
  }
  class Directory extends Entry {
    create() {}
    list() {
      return [...mockMedia.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
    }
  }
  return {
    File,
    Directory,
    Paths: { cache: new Directory('file:///cache'), document: new Directory('file:///document') },
  };
});
