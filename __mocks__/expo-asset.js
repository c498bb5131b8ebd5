// As expo-asset's source has it: one Asset is shared for each module and remembers where its file
// is. iOS reads a bundled file in place. Android first unpacks it into the cache folder.
import { createHash } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const shared = new Map();

export class Asset {
  constructor({ uri, hash, type }) {
    Object.assign(this, { uri, hash, type, localUri: null, downloaded: false });
  }

  static fromModule(uri) {
    const hash = createHash('md5').update(String(uri)).digest('hex');
    const type = String(uri).split('.').at(-1);
    if (!shared.has(uri)) shared.set(uri, new Asset({ uri, hash, type }));
    return shared.get(uri);
  }

  async downloadAsync() {
    if (this.downloaded) return this;
    this.localUri = this.uri;
    if (Platform.OS === 'android') {
      const unpacked = new File(Paths.cache, `ExponentAsset-${this.hash}.${this.type}`);
      if (!unpacked.exists) await new File(this.uri).copy(unpacked);
      this.localUri = unpacked.uri;
    }
    this.downloaded = true;
    return this;
  }
}
