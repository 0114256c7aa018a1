import { Platform } from 'react-native';
import { nativeCall, phone } from '../phone';

export const printToFileAsync = nativeCall((page) => {
  const uri = `file:///cache/Print/${phone.printer.pdfs.size}.pdf`;
  phone.printer.pdfs.set(uri, page);
  return { uri, numberOfPages: 1 };
});

/** Android answers as soon as its dialog opens. iOS waits for it, and reports closing it as a failure. */
export const printAsync = nativeCall((job) => {
  const { userCancels, pdfs, printed } = phone.printer;
  phone.printer.dialogs++;
  if (!userCancels) printed.push(pdfs.get(job.uri) ?? job);
  else if (Platform.OS === 'ios')
    throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
});
