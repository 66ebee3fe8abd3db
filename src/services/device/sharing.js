import {CachesDirectoryPath, writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

// Characters that are not valid in a file name, or that have a meaning in a URL.
const RESERVED_CHARACTER_PATTERN = /[/\\:*?"<>|#%]/g;

/** Both methods also resolve when the user cancels the share sheet. */
export const createSharing = () => ({
  async shareText({title, text}) {
    await Share.open({
      title,
      subject: title,
      message: text,
      failOnCancel: false,
    });
  },

  async shareFile({fileName, content, mimeType}) {
    const safeFileName = fileName.replace(RESERVED_CHARACTER_PATTERN, '-');
    // Android's share provider exposes the cache directory, not the documents directory.
    const path = `${CachesDirectoryPath}/${safeFileName}`;
    await writeFile(path, content, 'utf8');
    await Share.open({
      url: encodeURI(`file://${path}`),
      type: mimeType,
      failOnCancel: false,
    });
  },
});
