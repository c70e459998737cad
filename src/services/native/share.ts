import { encode } from 'js-base64';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { SharedFile } from '../platform';

export async function shareText(message: string) {
  await Share.open({ message, failOnCancel: false });
}

export async function shareFile({ name, mimeType, text }: SharedFile) {
  await Share.open({
    url: `data:${mimeType};base64,${encode(text)}`,
    type: mimeType,
    // On Android the library adds the extension itself, from the type.
    filename: Platform.OS === 'android' ? name.replace(/\.\w+$/, '') : name,
    useInternalStorage: true,
    failOnCancel: false,
  });
}
