import {getDocumentAsync} from 'expo-document-picker';

export const createDocumentPicker = () => ({
  /**
   * @returns {Promise<{name: string, size?: number, formPart: object} | null>} Null when
   *   cancelled. `formPart` is the value for `FormData.append`.
   */
  async pick({mimeTypes}) {
    const {canceled, assets} = await getDocumentAsync({
      type: mimeTypes,
      copyToCacheDirectory: true,
    });
    if (canceled) {
      return null;
    }
    const {uri, name, size, mimeType} = assets[0];
    // Android refuses to send a file part without a content type.
    const type = mimeType ?? 'application/octet-stream';
    return {name, size, formPart: {uri, name, type}};
  },
});
