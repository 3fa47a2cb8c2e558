import { printAsync } from 'expo-print';

/** Opens the system's print dialog, which can also save a PDF. */
export async function printPage(html) {
  try {
    await printAsync({ html });
  } catch (error) {
    // This is how iOS says that the rider closed the dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
